import { useState } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Roadmap } from '@/api/generated/schema';
import { useTheme } from '@/theme';

import { buildConnectorPaths, ROW_GAP } from './connectorPaths';
import { StepCard } from './StepCard';
import { StepMarker } from './StepMarker';
import { useStepStatuses } from './useStepStatuses';

export function StepTimeline({ roadmap: { steps, cards } }: { roadmap: Roadmap }) {
  const { colors } = useTheme();
  const statuses = useStepStatuses(steps);
  const [layoutsByStep, setLayoutsByStep] = useState<Partial<Record<number, LayoutRectangle>>>({});
  const layouts = steps.flatMap(({ step }) => layoutsByStep[step] ?? []);
  const rowHeights = layouts.map(({ height }) => height);
  const paths = buildConnectorPaths(rowHeights, layouts[0]?.width ?? 0);

  return (
    <View style={styles.timeline}>
      <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
        {paths.map((path, index) => {
          const isComplete = statuses[index] === 'complete';
          return (
            <Path
              key={path}
              d={path}
              fill="none"
              stroke={isComplete ? colors.progressForeground : colors.inputOutline}
              strokeOpacity={isComplete ? 0.7 : 0.45}
              strokeWidth={isComplete ? 6 : 5}
              strokeLinecap="round"
              strokeDasharray={isComplete ? undefined : '1 11'}
            />
          );
        })}
      </Svg>
      {steps.map((step, index) => {
        const status = statuses[index] ?? 'upcoming';
        return (
          <View
            key={step.step}
            testID="roadmap-step"
            onLayout={({ nativeEvent: { layout } }) =>
              setLayoutsByStep((previous) => ({ ...previous, [step.step]: layout }))
            }
            style={index % 2 === 0 ? styles.row : styles.reversedRow}
          >
            <StepMarker number={step.step} status={status} />
            <StepCard
              title={step.title}
              cards={cards.filter(({ id }) => step.itemIds.includes(id))}
              isCurrent={status === 'current'}
            />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: { gap: ROW_GAP },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  reversedRow: { flexDirection: 'row-reverse', alignItems: 'center', gap: 6 },
});
