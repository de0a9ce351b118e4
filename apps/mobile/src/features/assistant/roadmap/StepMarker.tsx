import Check from 'lucide-react-native/icons/check';
import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { IconTile } from '@/components/IconTile';
import {
  createThemedStyles,
  durations,
  MAX_CONTROL_FONT_SCALE,
  playHaptic,
  radii,
  useTheme,
  type ColorName,
} from '@/theme';

import { MARKER_COLUMN_WIDTH } from './connectorPaths';
import type { StepStatus } from './useStepStatuses';

const DISC_SIZE = 58;

const VARIANTS: Record<StepStatus, { face: ColorName; text: ColorName; label: string }> = {
  complete: { face: 'successForeground', text: 'screenBackground', label: 'complete' },
  current: { face: 'actionBackground', text: 'actionForeground', label: 'up next' },
  upcoming: { face: 'cardBackground', text: 'foregroundSubtle', label: 'to do' },
};

function useCompletionHaptic(isComplete: boolean): void {
  const wasComplete = useRef(isComplete);
  useEffect(() => {
    if (isComplete && !wasComplete.current) playHaptic('success');
    wasComplete.current = isComplete;
  }, [isComplete]);
}

export function StepMarker({ number, status }: { number: number; status: StepStatus }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { face, text, label } = VARIANTS[status];
  useCompletionHaptic(status === 'complete');

  return (
    <View
      accessible
      role="img"
      aria-label={`Step ${number}, ${label}`}
      style={[styles.marker, status === 'current' && styles.halo]}
    >
      <View style={[styles.disc, { backgroundColor: colors[face] }]}>
        <AppText variant="titleMedium" color={text} maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
          {number}
        </AppText>
      </View>
      {status === 'complete' && (
        <Animated.View entering={ZoomIn.duration(durations.toggle)} style={styles.check}>
          <IconTile icon={Check} tone="success" size={24} isRound />
        </Animated.View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  marker: {
    width: MARKER_COLUMN_WIDTH,
    height: MARKER_COLUMN_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  halo: { backgroundColor: colors.selectionBackground },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    boxShadow: `inset 0 -4px 0 rgba(0, 0, 0, 0.16), 0 0 0 1px ${colors.outline}`,
  },
  check: { position: 'absolute', top: 8, right: 6 },
}));
