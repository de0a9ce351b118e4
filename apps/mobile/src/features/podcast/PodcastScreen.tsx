import { useMemo, useState } from 'react';

import { SegmentedControl } from '@/components/SegmentedControl';
import { saveHeardPassage } from '@/features/highlights/saveHeardPassage';
import { InsightList } from '@/features/item/InsightList';
import { getSegments, type ItemContent } from '@/features/item/itemContent';
import { useOpenTarget, type OpenTarget } from '@/features/item/useOpenTarget';
import { playItem } from '@/features/player/playbackThunks';
import { useItemPlayback } from '@/features/player/useItemPlayback';
import { buildTranscriptLines } from '@/features/transcript/transcriptLines';
import { useAppDispatch } from '@/store/hooks';

import { EPISODE_TABS, type EpisodeTab } from './episodeLayout';
import { EpisodeOverview } from './EpisodeOverview';
import { EpisodeTranscript } from './EpisodeTranscript';
import { KeyMomentList } from './KeyMomentList';

export function PodcastScreen({ content }: { content: ItemContent }) {
  const { item, segmentList } = content;
  const dispatch = useAppDispatch();
  const playback = useItemPlayback(item);
  const [tab, setTab] = useState<EpisodeTab>('moments');
  const lines = useMemo(() => buildTranscriptLines(segmentList), [segmentList]);

  useOpenTarget(content, ({ segment, startSec, autoplay }: OpenTarget) => {
    if (segment?.kind === 'transcript_line') setTab('transcript');
    if (segment?.kind === 'insight') setTab('insights');
    if (autoplay) void dispatch(playItem(item, { startSec }));
    else if (startSec !== undefined) playback.seekTo(startSec);
  });

  const layoutProps = {
    content,
    playback,
    tabBar: <SegmentedControl options={EPISODE_TABS} value={tab} onChange={setTab} />,
    markerSeconds: getSegments(content, 'key_moment').flatMap(({ startSec }) => startSec ?? []),
    onSavePassage: () => dispatch(saveHeardPassage(item, lines, playback.clock.getPositionSec())),
  };

  if (tab === 'transcript') return <EpisodeTranscript {...layoutProps} lines={lines} />;
  return (
    <EpisodeOverview {...layoutProps}>
      {tab === 'moments' ? (
        <KeyMomentList content={content} clock={playback.clock} onSeek={playback.playFrom} />
      ) : (
        <InsightList content={content} onSeek={playback.playFrom} />
      )}
    </EpisodeOverview>
  );
}
