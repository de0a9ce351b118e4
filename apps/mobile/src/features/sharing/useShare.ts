import { useState } from 'react';

import type { Card, SavedHighlight } from '@/api/generated/schema';
import { useAppDispatch } from '@/store/hooks';

import { shareContent } from './shareContent';

/** `isSharing` lasts from the link request until the share sheet closes. */
export function useShare(card: Card, highlight?: SavedHighlight) {
  const dispatch = useAppDispatch();
  const [isSharing, setIsSharing] = useState(false);

  function startSharing() {
    setIsSharing(true);
    void dispatch(shareContent(card, highlight)).finally(() => setIsSharing(false));
  }

  return { isSharing, startSharing };
}
