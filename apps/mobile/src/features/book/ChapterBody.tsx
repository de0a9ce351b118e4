import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ItemSegment } from '@/api/generated/schema';
import { AppText } from '@/components/AppText';
import { FittedTitle } from '@/components/FittedTitle';
import { SurfaceCard } from '@/components/SurfaceCard';
import { getSegments, type ItemContent } from '@/features/item/itemContent';
import { HighlightScope } from '@/features/reading/HighlightScope';
import { Paragraph } from '@/features/reading/Paragraph';
import type { TextBlock } from '@/features/reading/readingProgress';
import { TEXT_MARGIN, TextBlockList } from '@/features/reading/TextBlockList';
import type { ReadingSession } from '@/features/reading/useReadingSession';
import { formatDuration, joinDetails } from '@/formatting';
import { createThemedStyles, spacing } from '@/theme';

import { getChapterHighlights, getChapterSeconds, getChapterTitle } from './chapters';
import { HighlightButton } from './HighlightButton';

interface ChapterBodyProps {
  content: ItemContent;
  chapter: ItemSegment;
  /** The result of `buildChapterBlocks`. */
  blocks: TextBlock[];
  /** Omitted for a preview. */
  session?: ReadingSession;
  /** Shown after the chapter's highlights. */
  children?: ReactNode;
}

/** A chapter's title, text and highlights, as a virtualized list that fills its parent. */
export function ChapterBody({ content, chapter, blocks, session, children }: ChapterBodyProps) {
  const styles = useStyles();
  const highlightList = (
    <ChapterHighlightList highlights={getChapterHighlights(content, chapter)} />
  );
  return (
    <TextBlockList
      card={content.item}
      blocks={blocks}
      BlockComponent={ChapterParagraph}
      session={session}
      header={<ChapterHeading content={content} chapter={chapter} />}
      footer={
        <View style={styles.footer}>
          {session ? (
            <HighlightScope card={content.item} segment={chapter}>
              {highlightList}
            </HighlightScope>
          ) : (
            highlightList
          )}
          {children}
        </View>
      }
    />
  );
}

export function ChapterHeading({
  content,
  chapter,
}: Pick<ChapterBodyProps, 'content' | 'chapter'>) {
  const styles = useStyles();
  const chapters = getSegments(content, 'chapter');
  const seconds = getChapterSeconds(chapter);
  return (
    <View style={styles.heading}>
      <AppText variant="overline" color="bookForeground">
        {joinDetails(
          `Chapter ${chapters.indexOf(chapter) + 1} of ${chapters.length}`,
          seconds > 0 && formatDuration(seconds),
        )}
      </AppText>
      <FittedTitle title={getChapterTitle(chapter)} maxVariant="titleLarge" />
    </View>
  );
}

function ChapterParagraph({ block }: { block: TextBlock }) {
  return <Paragraph runs={[{ text: block.text }]} />;
}

function ChapterHighlightList({ highlights }: { highlights: ItemSegment[] }) {
  const styles = useStyles();
  if (highlights.length === 0) return null;
  return (
    <SurfaceCard tone="book" style={styles.highlights}>
      <AppText role="heading" variant="overline" color="bookForeground">
        Chapter highlights
      </AppText>
      {highlights.map(({ id, body }) => (
        <View key={id} testID="chapter-highlight" style={styles.highlight}>
          <AppText variant="subtitle" style={styles.quote}>
            {body}
          </AppText>
          <HighlightButton text={body ?? ''} />
        </View>
      ))}
    </SurfaceCard>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  heading: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    paddingHorizontal: TEXT_MARGIN,
  },
  footer: { gap: spacing.lg, paddingVertical: spacing.xl, paddingHorizontal: spacing.lg },
  highlights: { gap: spacing.md, paddingRight: spacing.sm },
  highlight: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  quote: {
    flex: 1,
    paddingLeft: spacing.md,
    borderLeftWidth: 3,
    borderLeftColor: colors.markerForeground,
  },
}));
