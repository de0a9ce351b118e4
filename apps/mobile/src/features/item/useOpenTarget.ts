import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import type { ItemSegment } from '@/api/generated/schema';

import type { ItemContent } from './itemContent';

type TargetParams = { segmentId?: string; startSec?: string; autoplay?: string };

export interface OpenTarget {
  /** Undefined also when the requested segment is locked or no longer exists. */
  segment?: ItemSegment;
  /** The requested second, or else the start of `segment`. */
  startSec?: number;
  autoplay: boolean;
}

function parseSeconds(text: string | undefined): number | undefined {
  const seconds = text ? Number(text) : NaN;
  return Number.isFinite(seconds) && seconds >= 0 ? seconds : undefined;
}

/** Calls `onOpen` once for the route's `segmentId`, `startSec` and `autoplay`, then clears them. */
export function useOpenTarget(content: ItemContent, onOpen: (target: OpenTarget) => void): void {
  const navigation = useNavigation<{ setParams: (params: TargetParams) => void }>();
  const { segmentId, startSec, autoplay } = useLocalSearchParams<TargetParams>();

  const openTarget = useEffectEvent(() => {
    const segment = content.segmentList.items.find(({ id }) => id === segmentId);
    onOpen({
      segment,
      startSec: parseSeconds(startSec) ?? segment?.startSec ?? undefined,
      autoplay: autoplay === '1' || autoplay === 'true',
    });
    navigation.setParams({ segmentId: undefined, startSec: undefined, autoplay: undefined });
  });

  useEffect(() => {
    if (segmentId || startSec || autoplay) openTarget();
  }, [autoplay, segmentId, startSec]);
}
