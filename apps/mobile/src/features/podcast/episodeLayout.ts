import type { ReactNode } from 'react';

import type { ItemContent } from '@/features/item/itemContent';
import type { ItemPlayback } from '@/features/player/useItemPlayback';

export const EPISODE_TABS = [
  { value: 'moments', label: 'Key moments' },
  { value: 'insights', label: 'Insights' },
  { value: 'transcript', label: 'Transcript' },
] as const;

export type EpisodeTab = (typeof EPISODE_TABS)[number]['value'];

/** What the overview and the transcript layout of an episode share. */
export interface EpisodeLayoutProps {
  content: ItemContent;
  playback: ItemPlayback;
  tabBar: ReactNode;
  markerSeconds: readonly number[];
  onSavePassage: () => void;
}
