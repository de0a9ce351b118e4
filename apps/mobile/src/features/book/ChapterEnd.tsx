import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { toast } from 'sonner-native';

import type { ItemSegment } from '@/api/generated/schema';
import { AppText } from '@/components/AppText';
import { navigateBack } from '@/components/navigateBack';
import { RaisedButton } from '@/components/RaisedButton';
import { UpgradePrompt } from '@/components/UpgradePrompt';
import { getLockedCount, type ItemContent } from '@/features/item/itemContent';
import { openPaywall } from '@/features/navigation/openPaywall';
import { formatCount } from '@/formatting';
import { playHaptic, spacing } from '@/theme';

import { getChapterTitle, replaceChapter } from './chapters';

interface ChapterEndProps {
  content: ItemContent;
  nextChapter: ItemSegment | undefined;
  /** Called before the user moves on. */
  onFinish: () => void;
}

/** Leads to the next chapter, to the Paywall, or back to the book after the last chapter. */
export function ChapterEnd({ content, nextChapter, onFinish }: ChapterEndProps) {
  if (nextChapter?.locked) {
    return <ChapterLockPrompt content={content} title={`Next: ${getChapterTitle(nextChapter)}`} />;
  }

  function finishChapter() {
    onFinish();
    if (nextChapter) return replaceChapter(content.item.id, nextChapter);
    playHaptic('success');
    toast.success(`You finished ${content.item.title}`);
    navigateBack();
  }

  if (!nextChapter) return <RaisedButton icon={Check} label="Finish" onPress={finishChapter} />;
  return (
    <View style={styles.next}>
      <AppText variant="bodySmall" weight="semiBold" align="center" numberOfLines={2}>
        {`Up next: ${getChapterTitle(nextChapter)}`}
      </AppText>
      <RaisedButton label="Next chapter" trailingIcon={ArrowRight} onPress={finishChapter} />
    </View>
  );
}

export function ChapterLockPrompt({ content, title }: { content: ItemContent; title: string }) {
  const lockedChapters = formatCount(getLockedCount(content, 'chapter'), 'more chapter');
  return (
    <UpgradePrompt
      title={title}
      subtitle={`${lockedChapters} in this lens`}
      message="Read and listen to every chapter of every book with Premium."
      actionLabel="Unlock all chapters"
      onPress={() => openPaywall('chapter_locked')}
    />
  );
}

const styles = StyleSheet.create({ next: { gap: spacing.sm } });
