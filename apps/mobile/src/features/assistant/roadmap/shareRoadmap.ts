import type { Roadmap } from '@/api/generated/schema';
import { shareLink } from '@/features/sharing/shareContent';
import type { AppThunk } from '@/store/types';

/** Shares the outline with a link to the first item, because a roadmap itself is private. */
export function shareRoadmap({
  title,
  steps,
  cards: [firstCard],
}: Roadmap): AppThunk<Promise<void>> {
  return async (dispatch) => {
    if (!firstCard) return;
    const outline = steps.map((step) => `${step.step}. ${step.title}`).join('\n');
    await dispatch(shareLink({ itemId: firstCard.id }, { title, message: `${title}\n${outline}` }));
  };
}
