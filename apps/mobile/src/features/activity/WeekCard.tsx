import Target from 'lucide-react-native/icons/target';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { SectionHeading } from '@/components/SectionHeading';
import { SurfaceCard } from '@/components/SurfaceCard';
import { formatCount } from '@/formatting';
import { useAppSelector } from '@/store/hooks';
import { spacing } from '@/theme';

import { selectGoalMinutes } from './dailyGoal';
import { selectWeekCounts, selectWeekDays } from './selectors';
import { useToday } from './useToday';
import { WeeklyChart } from './WeeklyChart';

/** The week's totals and chart under a heading. */
export function WeekCard({ title, chartHeight }: { title: string; chartHeight: number }) {
  const today = useToday();
  const goalMinutes = useAppSelector(selectGoalMinutes);
  const days = useAppSelector((state) => selectWeekDays(state, today));
  const { finishedCount, highlightCount } = useAppSelector((state) =>
    selectWeekCounts(state, today),
  );
  const totalMinutes = days.reduce((sum, { minutes }) => sum + minutes, 0);
  const metDayCount = days.filter(({ minutes }) => goalMinutes && minutes >= goalMinutes).length;

  return (
    <View>
      <SectionHeading
        title={title}
        trailing={
          metDayCount > 0 && (
            <View>
              <Badge
                tone="success"
                icon={Target}
                label={`Goal met on ${formatCount(metDayCount, 'day')}`}
              />
            </View>
          )
        }
      />
      <SurfaceCard style={styles.card}>
        <View style={styles.totals}>
          <WeekTotal value={`${totalMinutes} min`} label="time learning" />
          <WeekTotal
            value={finishedCount}
            label={finishedCount === 1 ? 'item finished' : 'items finished'}
          />
          <WeekTotal
            value={highlightCount}
            label={highlightCount === 1 ? 'highlight' : 'highlights'}
          />
        </View>
        <WeeklyChart days={days} today={today} goalMinutes={goalMinutes} height={chartHeight} />
      </SurfaceCard>
    </View>
  );
}

function WeekTotal({ value, label }: { value: string | number; label: string }) {
  return (
    <View accessible aria-label={`${value} ${label}`}>
      <AppText variant="titleMedium">{value}</AppText>
      <AppText variant="caption" color="foregroundSubtle">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
});
