import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getSegments } from '@/features/item/itemContent';
import { SummaryCard } from '@/features/item/SummaryCard';
import { SourceCredit } from '@/features/reading/SourceCredit';
import { spacing } from '@/theme';

import { BookHeading } from './BookHeading';
import { ChapterList, type ChapterListProps } from './ChapterList';
import { TakeawayCarousel } from './TakeawayCarousel';

interface BookBodyProps extends ChapterListProps {
  targetTakeawayId?: string;
  /** Shown between the heading and the takeaways. */
  children?: ReactNode;
}

/** A lens without its screen, for a scroll view with the screen margin. */
export function BookBody({ targetTakeawayId, children, ...chapterListProps }: BookBodyProps) {
  const { content, progress } = chapterListProps;
  return (
    <View style={styles.body}>
      <BookHeading item={content.item} chapterCount={getSegments(content, 'chapter').length} />
      {children}
      <TakeawayCarousel content={content} targetId={targetTakeawayId} isPreview={!progress} />
      <ChapterList {...chapterListProps} />
      <View style={styles.about}>
        <SummaryCard summary={content.item.summary} />
        <SourceCredit item={content.item} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.xs },
  about: { marginTop: spacing.md },
});
