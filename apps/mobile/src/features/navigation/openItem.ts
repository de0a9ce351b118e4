import { router } from 'expo-router';

export interface OpenItemOptions {
  segmentId?: string | null;
  startSec?: number | null;
  autoplay?: boolean;
}

export function openItem(
  id: string,
  { segmentId, startSec, autoplay }: OpenItemOptions = {},
): void {
  router.push({
    pathname: '/item/[id]',
    params: {
      id,
      ...(segmentId ? { segmentId } : {}),
      ...(typeof startSec === 'number' ? { startSec } : {}),
      ...(autoplay ? { autoplay: '1' } : {}),
    },
  });
}
