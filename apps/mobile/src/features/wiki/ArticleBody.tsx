import { LinearGradient } from 'expo-linear-gradient';
import { useMemo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { Item } from '@/api/generated/schema';
import { AppText } from '@/components/AppText';
import { ContentTypeBadge } from '@/components/ContentTypeBadge';
import { CoverImage } from '@/components/CoverArt';
import { CoverBackdrop } from '@/components/CoverBackdrop';
import { FittedTitle } from '@/components/FittedTitle';
import { useTopicName } from '@/features/catalog/useTopicName';
import { getSegments, type ItemContent } from '@/features/item/itemContent';
import type { TextBlock } from '@/features/reading/readingProgress';
import { SourceCredit } from '@/features/reading/SourceCredit';
import { TEXT_MARGIN, TextBlockList } from '@/features/reading/TextBlockList';
import type { ReadingSession } from '@/features/reading/useReadingSession';
import { useReadingTextStyle } from '@/features/reading/useReadingTextStyle';
import { formatItemLength, joinDetails } from '@/formatting';
import { createThemedStyles, radii, spacing, useTheme } from '@/theme';

import { buildArticleBlocks, getSectionDepth } from './articleBlocks';
import { MarkdownBlock } from './MarkdownBlock';

const HERO_HEIGHT_RATIO = 0.34;
/** Heading sizes relative to the body text, by section depth. */
const HEADING_SCALES = [1.3, 1.12];
const HEADING_LINE_HEIGHT_RATIO = 1.2;

export function useArticleBlocks(content: ItemContent): TextBlock[] {
  return useMemo(() => buildArticleBlocks(getSegments(content, 'section')), [content]);
}

export function useHeroHeight(): number {
  return Math.round(useWindowDimensions().height * HERO_HEIGHT_RATIO);
}

interface ArticleBodyProps {
  item: Item;
  /** The result of `useArticleBlocks`. */
  blocks: TextBlock[];
  /** Omitted for a preview. */
  session?: ReadingSession;
  /** Shown below the credit. */
  children?: ReactNode;
}

/** The hero, sections and credit of an article, as a virtualized list that fills its parent. */
export function ArticleBody({ item, blocks, session, children }: ArticleBodyProps) {
  const styles = useStyles();
  return (
    <TextBlockList
      card={item}
      blocks={blocks}
      BlockComponent={ArticleBlock}
      session={session}
      header={<ArticleHeading item={item} />}
      footer={
        <View style={styles.footer}>
          <View style={styles.credit}>
            <SourceCredit item={item} />
          </View>
          {children}
        </View>
      }
    />
  );
}

function ArticleHeading({ item }: { item: Item }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const height = useHeroHeight();
  const length = formatItemLength(item);
  const topicName = useTopicName(item);

  return (
    <View>
      <View style={[styles.hero, { height }]}>
        <CoverBackdrop item={item} aspectRatio={width / height} />
        <CoverImage item={item} />
        <LinearGradient
          colors={[`${colors.inverseBackground}80`, `${colors.inverseBackground}00`]}
          style={styles.statusBarOverlay}
        />
      </View>
      <View style={styles.heading}>
        <ContentTypeBadge type="wiki" detail={joinDetails(length && `${length} read`, topicName)} />
        <FittedTitle title={item.title} maxVariant="display" />
      </View>
    </View>
  );
}

function ArticleBlock({ block }: { block: TextBlock }) {
  if (block.type === 'body') return <MarkdownBlock markdown={block.text} />;
  return <SectionTitle title={block.text} depth={getSectionDepth(block.segment)} />;
}

function SectionTitle({ title, depth }: { title: string; depth: number }) {
  const styles = useStyles();
  const textStyle = useReadingTextStyle(HEADING_SCALES[depth], HEADING_LINE_HEIGHT_RATIO);
  return (
    <AppText
      role="heading"
      variant="titleMedium"
      style={[textStyle, depth === 0 ? styles.sectionTitle : styles.subsectionTitle]}
    >
      {title}
    </AppText>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  hero: { overflow: 'hidden' },
  statusBarOverlay: { height: 90 },
  heading: {
    gap: spacing.gap,
    marginTop: -radii.card,
    marginBottom: -spacing.xs,
    paddingTop: TEXT_MARGIN,
    paddingHorizontal: TEXT_MARGIN,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.screenBackground,
  },
  sectionTitle: { marginTop: spacing.md, marginBottom: -spacing.xs },
  subsectionTitle: { marginTop: spacing.xs, marginBottom: -spacing.xs },
  footer: { paddingTop: spacing.sm, paddingBottom: spacing.xl },
  credit: { paddingHorizontal: TEXT_MARGIN },
}));
