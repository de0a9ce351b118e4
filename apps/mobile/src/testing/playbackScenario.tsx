import { FeedCard } from '@/features/feed/FeedCard';
import { MiniPlayer } from '@/features/player/MiniPlayer';
import { playItem } from '@/features/player/playbackThunks';
import { PodcastScreen } from '@/features/podcast/PodcastScreen';

import { buildCard } from './factories';
import {
  buildSegmentList,
  buildTranscript,
  createPlayerApp,
  episode,
  LINE_DURATION_SEC,
} from './playerFixtures';

const LINE_COUNT = 2_500;
const item = { ...episode, durationSec: LINE_COUNT * LINE_DURATION_SEC, summary: '' };
const content = { item, segmentList: buildSegmentList(buildTranscript(LINE_COUNT)) };

/** The start of line 1,200, which is also a multiple of the 15-second save interval. */
export const START_SEC = 4_800;

/** An app that is playing an episode of 2,500 lines at START_SEC. */
export async function createLongEpisodeApp() {
  const app = createPlayerApp();
  await app.store.dispatch(playItem(item, { startSec: START_SEC }));
  app.playUntil(START_SEC);
  return app;
}

export function LongEpisodeScreen() {
  return (
    <>
      <PodcastScreen content={content} />
      <MiniPlayer />
    </>
  );
}

/** The playing episode's card and another one. */
export function FeedCards() {
  return [item, buildCard()].map((card) => <FeedCard key={card.id} card={card} />);
}
