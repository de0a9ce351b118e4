import Highlighter from 'lucide-react-native/icons/highlighter';
import { memo } from 'react';
import { Text, View } from 'react-native';

import type { SavedHighlight } from '@/api/generated/schema';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useClockValue, type MediaClock } from '@/features/player/mediaClock';
import { formatTimestamp } from '@/formatting';
import { createThemedStyles, durations, radii, spacing, useIsNarrow } from '@/theme';

import type { TranscriptLine } from './transcriptLines';

const ACCESSIBILITY_ACTIONS = [{ name: 'longpress', label: 'Highlight' }];

interface TranscriptRowProps {
  line: TranscriptLine;
  clock: MediaClock;
  highlight?: SavedHighlight;
  /** Whether `line` is the last one that `highlight` quotes. */
  isHighlightEnd: boolean;
  searchPattern: RegExp | null;
  isSelectedMatch: boolean;
  onPress: (line: TranscriptLine) => void;
  onLongPress: (line: TranscriptLine, highlight?: SavedHighlight) => void;
}

/** Observes `clock` itself, so a tick renders only the rows that start or stop being spoken. */
export const TranscriptRow = memo(function TranscriptRow(props: TranscriptRowProps) {
  const { line, clock, highlight, isHighlightEnd, searchPattern, isSelectedMatch } = props;
  const styles = useStyles();
  const hasTimestampColumn = !useIsNarrow();
  const indentStyle = hasTimestampColumn && styles.indented;
  const isActive = useClockValue(
    clock,
    (seconds) => seconds >= line.startSec && seconds < line.endSec,
  );
  const highlightLine = () => props.onLongPress(line, highlight);
  const textParts = searchPattern ? line.text.split(searchPattern) : [line.text];

  return (
    <Touchable
      testID={isActive ? 'active-transcript-line' : 'transcript-line'}
      accessibilityHint="Plays from this line"
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={highlightLine}
      delayLongPress={durations.longPress}
      onPress={() => props.onPress(line)}
      onLongPress={highlightLine}
      style={[styles.row, isActive && styles.activeRow]}
    >
      {line.speaker && (
        <AppText variant="overline" color="podcastForeground" style={indentStyle}>
          {line.speaker}
        </AppText>
      )}
      <View style={hasTimestampColumn && styles.columns}>
        <AppText
          variant="caption"
          color={isActive ? 'linkForeground' : 'foregroundSubtle'}
          style={styles.timestamp}
        >
          {formatTimestamp(line.startSec)}
        </AppText>
        <AppText
          variant="bodyLarge"
          color={isActive || highlight ? 'foregroundStrong' : 'foregroundSubtle'}
          style={hasTimestampColumn && styles.text}
        >
          <Text style={highlight && styles.highlighted}>
            {textParts.map((part, index) =>
              index % 2 === 0 ? (
                part
              ) : (
                <Text key={index} style={isSelectedMatch ? styles.selectedMatch : styles.match}>
                  {part}
                </Text>
              ),
            )}
          </Text>
        </AppText>
      </View>
      {isHighlightEnd && (
        <View style={[styles.savedLabel, indentStyle]}>
          <Icon icon={Highlighter} size={13} color="bookForeground" />
          <AppText variant="caption" color="bookForeground" numberOfLines={2} style={styles.text}>
            {highlight?.note ?? 'Saved to Highlights'}
          </AppText>
        </View>
      )}
    </Touchable>
  );
});

const TIMESTAMP_WIDTH = 34;

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    gap: 2,
    padding: spacing.md,
    paddingVertical: spacing.gap,
    borderRadius: radii.compactCard,
  },
  activeRow: { backgroundColor: colors.selectionBackground },
  columns: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  timestamp: { minWidth: TIMESTAMP_WIDTH, fontVariant: ['tabular-nums'] },
  text: { flex: 1 },
  indented: { marginLeft: TIMESTAMP_WIDTH + spacing.sm },
  highlighted: { backgroundColor: colors.highlightBackground },
  match: { color: colors.videoForeground, backgroundColor: colors.videoBackground },
  selectedMatch: { color: colors.actionForeground, backgroundColor: colors.actionBackground },
  savedLabel: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
