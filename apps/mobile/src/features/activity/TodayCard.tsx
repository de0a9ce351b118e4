import Flame from 'lucide-react-native/icons/flame';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { LinearProgress } from '@/components/LinearProgress';
import { PromotionCard } from '@/components/PromotionCard';
import { formatCount } from '@/formatting';
import { useAppSelector } from '@/store/hooks';
import { spacing } from '@/theme';

import { selectGoalMinutes } from './dailyGoal';
import { selectDayMinutes, selectStreakDays } from './selectors';
import { useToday } from './useToday';

function getEncouragement(minutes: number, goalMinutes: number | null): string {
  if (minutes === 0) return 'Listening, watching and reading all count.';
  if (goalMinutes === null) return 'Time well spent, at your own pace.';
  if (minutes >= goalMinutes) return 'Goal met. Anything more is a bonus.';
  return `A good start. ${formatCount(goalMinutes - minutes, 'more minute')} would meet your goal.`;
}

export function TodayCard() {
  const today = useToday();
  const goalMinutes = useAppSelector(selectGoalMinutes);
  const minutes = useAppSelector((state) => selectDayMinutes(state, today));
  const streakDays = useAppSelector((state) => selectStreakDays(state, today));

  return (
    <PromotionCard>
      <View style={styles.summary}>
        <View>
          <AppText variant="overline" color="premiumBackground">
            Today
          </AppText>
          <AppText variant="display" color="inverseForeground">
            {minutes}
            <AppText variant="titleSmall" color="inverseForegroundSubtle">
              {goalMinutes === null ? ' min' : ` of ${goalMinutes} min`}
            </AppText>
          </AppText>
        </View>
        {streakDays > 0 && <Badge tone="premium" icon={Flame} label={`${streakDays}-day streak`} />}
      </View>
      {goalMinutes !== null && (
        <LinearProgress isInverse height={8} progress={minutes / goalMinutes} label="Daily goal" />
      )}
      <AppText variant="bodySmall" color="inverseForegroundSubtle">
        {getEncouragement(minutes, goalMinutes)}
      </AppText>
    </PromotionCard>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
