import AudioLines from 'lucide-react-native/icons/audio-lines';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import Play from 'lucide-react-native/icons/play';
import { View } from 'react-native';

import type { ItemSegment } from '@/api/generated/schema';
import { AppText } from '@/components/AppText';
import { CircularProgress } from '@/components/CircularProgress';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { RaisedButton } from '@/components/RaisedButton';
import { SectionHeading } from '@/components/SectionHeading';
import { getSegments, type ItemContent } from '@/features/item/itemContent';
import { openPaywall } from '@/features/navigation/openPaywall';
import { COMPLETION_THRESHOLD } from '@/features/sync/selectors';
import { formatCount, formatDuration, joinDetails } from '@/formatting';
import { createThemedStyles, radii, spacing } from '@/theme';

import { getChapterHighlights, getChapterSeconds, getChapterTitle } from './chapters';
import type { ChapterProgress } from './useChapterProgress';

const MARKER_SIZE = 34;

export interface ChapterListProps {
  content: ItemContent;
  /** Omitted for a preview. */
  progress?: ChapterProgress;
  isListening?: boolean;
  /** The chapter that the player holds. */
  narratedChapterId?: string;
  /** Not called for a locked chapter, which opens the Paywall. */
  onSelectChapter: (chapter: ItemSegment) => void;
}

const openChapterPaywall = () => openPaywall('chapter_locked');

export function ChapterList(props: ChapterListProps) {
  const chapters = getSegments(props.content, 'chapter');
  const freeCount = chapters.filter(({ locked }) => !locked).length;
  const hasLockedChapters = freeCount < chapters.length;
  if (chapters.length === 0) return null;

  return (
    <View>
      <SectionHeading
        title="Chapters"
        trailing={hasLockedChapters && <AppText variant="caption">{`${freeCount} free ·`}</AppText>}
        action={
          hasLockedChapters ? { label: 'Unlock all', onPress: openChapterPaywall } : undefined
        }
      />
      <ListGroup>
        {chapters.map((chapter, index) => (
          <ChapterRow key={chapter.id} {...props} chapter={chapter} index={index} />
        ))}
      </ListGroup>
    </View>
  );
}

function ChapterRow(props: ChapterListProps & { chapter: ItemSegment; index: number }) {
  const { content, chapter, index, progress, isListening, onSelectChapter } = props;
  const styles = useStyles();
  const chapterProgress = progress?.progressByIndex[index] ?? 0;
  const isNarrated = isListening && chapter.id === props.narratedChapterId;
  const isCurrent = !isListening && !chapter.locked && index === progress?.currentIndex;
  const title = getChapterTitle(chapter);
  const subtitle = formatChapterDetails(content, chapter);
  const modeIcon = isListening ? Play : ChevronRight;
  const icon = chapter.locked ? Lock : isNarrated ? AudioLines : modeIcon;

  return (
    <ListRow
      testID="chapter-row"
      title={title}
      titleColor={isNarrated ? 'linkForeground' : chapter.locked ? 'foregroundDefault' : undefined}
      subtitle={subtitle}
      accessibilityLabel={joinDetails(
        `Chapter ${index + 1}: ${title}`,
        subtitle,
        formatProgress(chapterProgress),
      )}
      leading={
        <ChapterMarker number={index + 1} progress={chapterProgress} isCurrent={isCurrent} />
      }
      accessory={
        !isCurrent && (
          <View style={styles.accessory}>
            <Icon
              icon={icon}
              size={18}
              color={isNarrated ? 'linkForeground' : 'foregroundDefault'}
            />
          </View>
        )
      }
      trailing={
        isCurrent && (
          <RaisedButton
            size="small"
            label={index === 0 && chapterProgress === 0 ? 'Start' : 'Continue'}
            onPress={() => onSelectChapter(chapter)}
          />
        )
      }
      onPress={chapter.locked ? openChapterPaywall : () => onSelectChapter(chapter)}
    />
  );
}

function formatChapterDetails(content: ItemContent, chapter: ItemSegment): string {
  const seconds = getChapterSeconds(chapter);
  const highlightCount = getChapterHighlights(content, chapter).length;
  return joinDetails(
    seconds > 0 && formatDuration(seconds),
    chapter.locked ? 'Premium' : highlightCount > 0 && formatCount(highlightCount, 'highlight'),
  );
}

function formatProgress(progress: number): string {
  if (progress >= COMPLETION_THRESHOLD) return 'Finished';
  return progress > 0 ? `${Math.round(progress * 100)}% done` : '';
}

function ChapterMarker(props: { number: number; progress: number; isCurrent: boolean }) {
  const { number, progress, isCurrent } = props;
  const styles = useStyles();
  if (progress >= COMPLETION_THRESHOLD) {
    return <IconTile isRound icon={Check} tone="success" size={MARKER_SIZE} />;
  }
  const hasRing = isCurrent || progress > 0;
  const label = (
    <AppText
      variant="subtitle"
      color={hasRing ? 'linkForeground' : 'foregroundDefault'}
      maxFontSizeMultiplier={1}
    >
      {number}
    </AppText>
  );
  if (!hasRing) return <View style={styles.marker}>{label}</View>;
  return (
    <CircularProgress progress={progress} size={MARKER_SIZE} strokeWidth={3}>
      {label}
    </CircularProgress>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  accessory: { paddingRight: spacing.xs },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.controlBackground,
  },
}));
