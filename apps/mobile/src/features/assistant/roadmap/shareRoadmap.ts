import { toast } from 'sonner-native';

import { mapFailure } from '@/api/failure';
import type { Roadmap, ShareLink } from '@/api/generated/schema';
import { sendRequest } from '@/api/sendRequest';
import type { AppThunk } from '@/store/types';

/** Shares the outline with a link to the first item, because a roadmap itself is private. */
export function shareRoadmap(roadmap: Roadmap): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { sharing }) => {
    const { title, steps, cards } = roadmap;
    const outline = steps.map((step) => `${step.step}. ${step.title}`).join('\n');
    const request = { method: 'POST', url: '/share-links', data: { itemId: cards[0]?.id } };
    try {
      const { data: link, error } = await dispatch(sendRequest<ShareLink>(request));
      if (error) throw error;
      await sharing.shareLink({ title, message: `${title}\n${outline}`, url: link.url });
    } catch (error) {
      const action = { label: 'Retry', onClick: () => void dispatch(shareRoadmap(roadmap)) };
      toast.error(mapFailure(error).message, { action });
    }
  };
}
