import { getActionTime } from '@/features/sync/clockSlice';
import { requestEnqueued } from '@/features/sync/outboxSlice';
import type { AppThunk, RootState } from '@/store/types';

import { goalChanged } from './activitySlice';

const DEFAULT_GOAL_MINUTES = 20;

export const GOAL_OPTIONS = [
  ...[5, 10, 15, 20, 30, 45, 60].map((minutes) => ({ value: minutes, label: `${minutes} min` })),
  { value: null, label: 'Off' },
];

/** Returns null when the goal is turned off. */
export function selectGoalMinutes({ activity: { goal } }: RootState): number | null {
  return goal ? goal.minutes : DEFAULT_GOAL_MINUTES;
}

export function setDailyGoal(minutes: number | null): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const goal = { minutes, updatedAt: getActionTime(state, state.activity.goal?.updatedAt) };
    dispatch(goalChanged(goal));
    dispatch(
      requestEnqueued({
        recordType: 'dailyGoal',
        recordId: 'dailyGoal',
        request: { method: 'PUT', url: '/activity/goal', data: goal },
        rejectionMessage: "Couldn't save your daily goal",
      }),
    );
  };
}
