import { FlashList } from '@shopify/flash-list';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import CaptionsOff from 'lucide-react-native/icons/captions-off';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Card, SavedHighlight } from '@/api/generated/schema';
import { EmptyState } from '@/components/EmptyState';
import { RaisedButton } from '@/components/RaisedButton';
import { findHighlightLines } from '@/features/highlights/passages';
import { useHighlightSheet } from '@/features/highlights/useHighlightSheet';
import type { MediaClock } from '@/features/player/mediaClock';
import { useItemHighlights } from '@/features/sync/hooks';
import { spacing } from '@/theme';

import type { TranscriptLine } from './transcriptLines';
import { TranscriptLockPrompt } from './TranscriptLockPrompt';
import { TranscriptRow } from './TranscriptRow';
import { TranscriptSearchBar } from './TranscriptSearchBar';
import { findNearestLineIndex, useFollowPlayback } from './useFollowPlayback';
import { useTranscriptSearch } from './useTranscriptSearch';

interface TranscriptProps {
  card: Card;
  lines: readonly TranscriptLine[];
  hasLockedLines: boolean;
  clock: MediaClock;
  /** Keep it stable: a new function renders every visible row. */
  onSeek: (positionSec: number) => void;
  isSearchOpen: boolean;
}

/** A virtualized list that fills its parent. It must not be placed in a vertical scroll view. */
export function Transcript(props: TranscriptProps) {
  if (props.lines.length > 0) return <TranscriptList {...props} />;
  return (
    <ScrollView contentContainerStyle={styles.placeholder}>
      {props.hasLockedLines ? (
        <TranscriptLockPrompt card={props.card} />
      ) : (
        <EmptyState
          isCompact
          icon={CaptionsOff}
          title="No transcript"
          message="The publisher hasn’t provided one."
        />
      )}
    </ScrollView>
  );
}

function TranscriptList(props: TranscriptProps) {
  const { card, lines, hasLockedLines, clock, onSeek, isSearchOpen } = props;
  const { openHighlight, createHighlight } = useHighlightSheet();
  const highlightsByLineId = useHighlightsByLineId(card.id, lines);
  const search = useTranscriptSearch(lines, isSearchOpen);
  const { isFollowing, setIsFollowing, scrollToLine, listProps } = useFollowPlayback(lines, clock);
  const [initialIndex] = useState(() => findNearestLineIndex(lines, clock.getPositionSec()));

  useEffect(() => {
    if (search.selectedLineIndex === undefined) return;
    setIsFollowing(false);
    scrollToLine(search.selectedLineIndex);
  }, [scrollToLine, search.selectedLineIndex, setIsFollowing]);

  const seekToLine = useCallback(
    (line: TranscriptLine) => {
      onSeek(line.startSec);
      setIsFollowing(true);
    },
    [onSeek, setIsFollowing],
  );
  const highlightLine = useCallback(
    ({ id, text, startSec }: TranscriptLine, highlight?: SavedHighlight) =>
      highlight
        ? openHighlight(highlight)
        : createHighlight(card, { segmentId: id, text, startSec }),
    [card, createHighlight, openHighlight],
  );

  return (
    <View style={styles.container}>
      {isSearchOpen && <TranscriptSearchBar search={search} />}
      <FlashList
        {...listProps}
        testID="transcript"
        data={lines}
        keyExtractor={(line) => line.id}
        // Starts one line early, to show what led up to the spoken line.
        initialScrollIndex={Math.max(0, initialIndex - 1)}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        renderItem={({ item: line, index }) => (
          <TranscriptRow
            line={line}
            clock={clock}
            highlight={highlightsByLineId.get(line.id)?.highlight}
            isHighlightEnd={highlightsByLineId.get(line.id)?.isLastLine ?? false}
            searchPattern={search.pattern}
            isSelectedMatch={index === search.selectedLineIndex}
            onPress={seekToLine}
            onLongPress={highlightLine}
          />
        )}
        ListFooterComponent={
          hasLockedLines ? (
            <TranscriptLockPrompt
              card={card}
              readableEndSec={lines.at(-1)?.endSec}
              style={styles.lockPrompt}
            />
          ) : null
        }
      />
      {!isFollowing && (
        <RaisedButton
          size="small"
          icon={AudioLines}
          label="Back to current line"
          onPress={() => setIsFollowing(true)}
          style={styles.followButton}
        />
      )}
    </View>
  );
}

function useHighlightsByLineId(itemId: string, lines: readonly TranscriptLine[]) {
  const highlights = useItemHighlights(itemId);
  return useMemo(
    () =>
      new Map(
        highlights.flatMap((highlight) =>
          findHighlightLines(lines, highlight).map(
            ({ id }, index, quotedLines) =>
              [id, { highlight, isLastLine: index === quotedLines.length - 1 }] as const,
          ),
        ),
      ),
    [highlights, lines],
  );
}

/** Leaves room below the last row for the button that resumes following. */
const LIST_BOTTOM_PADDING = 60;

const styles = StyleSheet.create({
  container: { flex: 1 },
  placeholder: { flexGrow: 1, padding: spacing.lg },
  list: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: LIST_BOTTOM_PADDING,
  },
  lockPrompt: { marginTop: spacing.sm },
  followButton: { position: 'absolute', bottom: spacing.gap, alignSelf: 'center' },
});
