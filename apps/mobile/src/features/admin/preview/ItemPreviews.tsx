import { useEffect, useState, type ComponentProps, type ComponentType } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { ItemType } from '@/api/generated/schema';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { BookBody } from '@/features/book/BookBody';
import { ChapterBody } from '@/features/book/ChapterBody';
import { buildChapterBlocks } from '@/features/book/chapters';
import { getSegments, type ItemContent } from '@/features/item/itemContent';
import { stopPlayback } from '@/features/player/playbackThunks';
import { selectIsCurrentItem } from '@/features/player/playerSelectors';
import { PodcastScreen } from '@/features/podcast/PodcastScreen';
import { EmbeddedVideo } from '@/features/video/EmbeddedVideo';
import { useVideoController } from '@/features/video/useVideoController';
import { VideoBody, type VideoPanel } from '@/features/video/VideoBody';
import { InsightsPanel, TranscriptPanel } from '@/features/video/VideoPanels';
import { ArticleBody, useArticleBlocks } from '@/features/wiki/ArticleBody';
import { useAppDispatch } from '@/store/hooks';
import type { AppThunk } from '@/store/types';
import { spacing } from '@/theme';

interface PreviewProps {
  content: ItemContent;
}

export function PreviewFrame(props: ComponentProps<typeof Screen>) {
  return <Screen header={<ScreenHeader navigation="close" title="Preview" />} {...props} />;
}

function stopItemPlayback(itemId: string): AppThunk {
  return (dispatch, getState) => {
    if (selectIsCurrentItem(getState(), itemId)) dispatch(stopPlayback());
  };
}

function PodcastPreview({ content }: PreviewProps) {
  const dispatch = useAppDispatch();
  const { id, available } = content.item;
  // The mini player links to the learners' screen, which cannot open an unpublished item.
  useEffect(() => {
    if (!available) return () => dispatch(stopItemPlayback(id));
  }, [available, dispatch, id]);
  return <PodcastScreen content={content} />;
}

function BookPreview({ content }: PreviewProps) {
  const [chapterId, setChapterId] = useState<string>();
  const chapter = getSegments(content, 'chapter').find(
    ({ id, locked }) => id === chapterId && !locked,
  );
  if (!chapter) {
    return (
      <PreviewFrame isScrollable>
        <BookBody content={content} onSelectChapter={({ id }) => setChapterId(id)} />
      </PreviewFrame>
    );
  }
  const closeChapter = () => setChapterId(undefined);
  return (
    <Screen header={<ScreenHeader navigation="back" title="Preview" onNavigate={closeChapter} />}>
      <ChapterBody content={content} chapter={chapter} blocks={buildChapterBlocks(chapter)} />
    </Screen>
  );
}

function VideoPreview({ content }: PreviewProps) {
  const controller = useVideoController(content.item, { isPreview: true });
  const [panel, setPanel] = useState<VideoPanel>();
  const Panel = panel === 'insights' ? InsightsPanel : TranscriptPanel;
  return (
    <PreviewFrame>
      <EmbeddedVideo content={content} controller={controller} />
      {panel ? (
        <Panel content={content} controller={controller} onClose={() => setPanel(undefined)} />
      ) : (
        <ScrollView contentContainerStyle={styles.videoBody}>
          <VideoBody content={content} controller={controller} onOpenPanel={setPanel} />
        </ScrollView>
      )}
    </PreviewFrame>
  );
}

function ArticlePreview({ content }: PreviewProps) {
  return (
    <PreviewFrame>
      <ArticleBody item={content.item} blocks={useArticleBlocks(content)} />
    </PreviewFrame>
  );
}

export const PREVIEWS_BY_TYPE: Record<ItemType, ComponentType<PreviewProps>> = {
  podcast: PodcastPreview,
  book: BookPreview,
  video: VideoPreview,
  wiki: ArticlePreview,
};

const styles = StyleSheet.create({
  videoBody: { padding: spacing.lg, paddingTop: 0 },
});
