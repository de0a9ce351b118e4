import { useLocalSearchParams } from 'expo-router';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { getSegments, type ItemContent } from '@/features/item/itemContent';
import { ItemLoader } from '@/features/item/ItemLoader';
import { NotFoundScreen } from '@/features/navigation/NotFoundScreen';
import { spacing } from '@/theme';

import { ChapterHeading } from './ChapterBody';
import { ChapterLockPrompt } from './ChapterEnd';
import { ChapterReader } from './ChapterReader';

/** The route's `id` is the chapter's and `itemId` is the book's. */
export function ChapterScreen() {
  const { id, itemId } = useLocalSearchParams<{ id: string; itemId?: string }>();
  if (!itemId) return <NotFoundScreen />;
  return (
    <ItemLoader itemId={itemId}>
      {(content) => <LoadedChapterScreen key={id} content={content} chapterId={id} />}
    </ItemLoader>
  );
}

function LoadedChapterScreen({ content, chapterId }: { content: ItemContent; chapterId: string }) {
  const chapter = getSegments(content, 'chapter').find(({ id }) => id === chapterId);
  if (!chapter) return <NotFoundScreen />;

  return (
    <Screen header={<ScreenHeader navigation="back" title={content.item.title} />} edges={['top']}>
      {chapter.locked ? (
        <ScrollView>
          <ChapterHeading content={content} chapter={chapter} />
          <View style={styles.lockPrompt}>
            <ChapterLockPrompt content={content} title="This chapter is in Premium" />
          </View>
        </ScrollView>
      ) : (
        <ChapterReader content={content} chapter={chapter} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ lockPrompt: { padding: spacing.lg } });
