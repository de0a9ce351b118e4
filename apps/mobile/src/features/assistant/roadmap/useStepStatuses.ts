import { shallowEqual } from 'react-redux';

import type { RoadmapStep } from '@/api/generated/schema';
import { selectIsActive } from '@/features/sync/selectors';
import { useAppSelector } from '@/store/hooks';

export type StepStatus = 'complete' | 'current' | 'upcoming';

/** The status of each step. It reads the replica too, so a step completes at once and offline. */
export function useStepStatuses(steps: RoadmapStep[]): StepStatus[] {
  return useAppSelector((state) => {
    const completions = steps.map(
      ({ completed, itemIds }) =>
        completed || itemIds.every((itemId) => selectIsActive(state, itemId, 'complete')),
    );
    const currentIndex = completions.indexOf(false);
    return completions.map((isComplete, index): StepStatus => {
      if (isComplete) return 'complete';
      return index === currentIndex ? 'current' : 'upcoming';
    });
  }, shallowEqual);
}
