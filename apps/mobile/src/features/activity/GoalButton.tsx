import { router } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Check from 'lucide-react-native/icons/check';
import { useEffect, useRef } from 'react';
import { useWindowDimensions } from 'react-native';

import { AppText } from '@/components/AppText';
import { CircularProgress } from '@/components/CircularProgress';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Touchable } from '@/components/Touchable';
import { useAppSelector } from '@/store/hooks';
import {
  createThemedStyles,
  getHitSlop,
  MAX_CONTROL_FONT_SCALE,
  playHaptic,
  radii,
  spacing,
} from '@/theme';

import { selectGoalMinutes } from './dailyGoal';
import { selectDayMinutes } from './selectors';
import { useToday } from './useToday';

const HEIGHT = 40;
/** Below this window width, the unit would truncate the header's title. */
const MIN_WIDTH_FOR_UNIT = 360;

const openWeek = () => router.push('/week');

/** The feed header's entry to This week: today's ring, or an icon when the goal is off. */
export function GoalButton() {
  const goalMinutes = useAppSelector(selectGoalMinutes);
  return goalMinutes === null ? (
    <IconButton icon={ChartColumn} label="This week" onPress={openWeek} />
  ) : (
    <GoalRing goalMinutes={goalMinutes} />
  );
}

function GoalRing({ goalMinutes }: { goalMinutes: number }) {
  const styles = useStyles();
  const today = useToday();
  const minutes = useAppSelector((state) => selectDayMinutes(state, today));
  const { width, fontScale } = useWindowDimensions();
  const isMet = minutes >= goalMinutes;
  const color = isMet ? 'successForeground' : 'progressForeground';

  const previousMinutes = useRef(minutes);
  useEffect(() => {
    if (isMet && previousMinutes.current === goalMinutes - 1) playHaptic('success');
    previousMinutes.current = minutes;
  }, [goalMinutes, isMet, minutes]);

  return (
    <Touchable
      aria-label={`Daily goal: ${minutes} of ${goalMinutes} minutes. Open this week`}
      haptic="light"
      hitSlop={getHitSlop(HEIGHT)}
      onPress={openWeek}
      style={styles.pill}
    >
      <CircularProgress progress={minutes / goalMinutes} size={26} color={color}>
        {isMet && <Icon icon={Check} size={12} color={color} />}
      </CircularProgress>
      <AppText
        variant="bodySmall"
        weight="bold"
        color="foregroundSubtle"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      >
        <AppText
          variant="bodySmall"
          weight="extraBold"
          color="foregroundStrong"
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        >
          {minutes}
        </AppText>
        /{goalMinutes}
        {width / fontScale >= MIN_WIDTH_FOR_UNIT && ' min'}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pill: {
    minHeight: HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: 6,
    paddingRight: spacing.md,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.cardBackground,
  },
}));
