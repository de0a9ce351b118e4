import Target from 'lucide-react-native/icons/target';

import { OptionRow } from '@/features/settings/OptionRow';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { GOAL_OPTIONS, selectGoalMinutes, setDailyGoal } from './dailyGoal';

export function DailyGoalRow() {
  const dispatch = useAppDispatch();
  return (
    <OptionRow
      icon={Target}
      label="Daily goal"
      options={GOAL_OPTIONS}
      value={useAppSelector(selectGoalMinutes)}
      onChange={(minutes) => dispatch(setDailyGoal(minutes))}
    />
  );
}
