import { router, type Href } from 'expo-router';

interface OpenItemOptions {
  segmentId?: string | null;
  startSec?: number | null;
  autoplay?: boolean;
}

export function buildItemHref(
  id: string,
  { segmentId, startSec, autoplay }: OpenItemOptions = {},
): Href {
  return {
    pathname: '/item/[id]',
    params: {
      id,
      ...(segmentId ? { segmentId } : {}),
      ...(typeof startSec === 'number' ? { startSec } : {}),
      ...(autoplay ? { autoplay: '1' } : {}),
    },
  };
}

export function openItem(id: string, options?: OpenItemOptions): void {
  router.push(buildItemHref(id, options));
}
