import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { formatCount } from '@/formatting';
import { createThemedStyles, gradients, MAX_CONTROL_FONT_SCALE, spacing, useTheme } from '@/theme';

import { formatLocalDate, type LocalDate } from './localDate';
import type { DayTotal } from './selectors';

const MIN_BAR_HEIGHT = 6;
const CAPTION_HEIGHT = 20;
/** The scale's minimum as a multiple of the goal, which keeps the goal line below the top. */
const GOAL_HEADROOM = 1.2;

interface WeeklyChartProps {
  days: DayTotal[];
  today: LocalDate;
  goalMinutes: number | null;
  /** The height of the tallest bar. */
  height: number;
}

export function WeeklyChart({ days, today, goalMinutes, height }: WeeklyChartProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const maxMinutes = Math.max(
    (goalMinutes ?? 1) * GOAL_HEADROOM,
    ...days.map((day) => day.minutes),
  );
  const getHeight = (minutes: number) => Math.max(MIN_BAR_HEIGHT, (minutes / maxMinutes) * height);

  return (
    <View style={[styles.chart, goalMinutes !== null && styles.chartWithGoal]}>
      {goalMinutes !== null && (
        <View
          aria-hidden
          style={[styles.goal, { bottom: getHeight(goalMinutes) + CAPTION_HEIGHT / 2 }]}
        >
          <View style={styles.goalLine}>
            <Svg width="100%" height={2}>
              <Line
                x1="0"
                x2="100%"
                y1={1}
                y2={1}
                stroke={colors.inputOutline}
                strokeDasharray="3 3"
              />
            </Svg>
          </View>
          <AppText variant="caption" color="foregroundSubtle" allowFontScaling={false}>
            {goalMinutes} min
          </AppText>
        </View>
      )}
      {days.map(({ date, minutes }) => (
        <View
          key={date}
          accessible
          role="img"
          aria-label={`${formatLocalDate(date, 'EEEE')}: ${formatCount(minutes, 'minute')}`}
          style={styles.day}
        >
          <View style={[styles.barArea, { height: height + CAPTION_HEIGHT }]}>
            {minutes > 0 && (
              <AppText
                variant="caption"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
                style={styles.minutes}
              >
                {minutes}
              </AppText>
            )}
            <View
              style={[
                styles.bar,
                minutes > 0 && styles.activeBar,
                date === today && styles.todayBar,
                { height: getHeight(minutes) },
              ]}
            >
              {date !== today && minutes >= (goalMinutes ?? 1) && (
                <LinearGradient colors={gradients.progress} style={StyleSheet.absoluteFill} />
              )}
            </View>
          </View>
          <AppText
            variant="caption"
            weight={date === today ? 'extraBold' : undefined}
            color={date === today ? 'foregroundStrong' : 'foregroundSubtle'}
            allowFontScaling={false}
            style={styles.weekday}
          >
            {formatLocalDate(date, 'EEEEE')}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chart: { flexDirection: 'row', marginLeft: -spacing.xs },
  chartWithGoal: { paddingRight: 42 },
  goal: {
    position: 'absolute',
    right: 0,
    left: spacing.xs,
    height: CAPTION_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  goalLine: { flex: 1 },
  day: { flex: 1, alignItems: 'center' },
  barArea: { alignSelf: 'stretch', alignItems: 'center', justifyContent: 'flex-end', gap: 2 },
  minutes: { paddingHorizontal: 3, backgroundColor: colors.cardBackground },
  bar: {
    width: '70%',
    maxWidth: 30,
    borderRadius: 9,
    overflow: 'hidden',
    backgroundColor: colors.controlBackground,
  },
  activeBar: { backgroundColor: `${gradients.progress[0]}80` },
  todayBar: { backgroundColor: colors.premiumBackground },
  weekday: { height: CAPTION_HEIGHT, paddingTop: spacing.xs },
}));
