import Captions from 'lucide-react-native/icons/captions';
import { useMemo } from 'react';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { getLockedCount, getSegments, type ItemContent } from '@/features/item/itemContent';
import { openPaywall } from '@/features/navigation/openPaywall';
import { useClockValue, type MediaClock } from '@/features/player/mediaClock';
import { buildTranscriptLines, findLineIndex } from '@/features/transcript/transcriptLines';
import { createThemedStyles, MAX_CONTROL_FONT_SCALE, MIN_TOUCH_TARGET, spacing } from '@/theme';

interface CaptionsButtonProps {
  content: ItemContent;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** Captions are the transcript's lines, so the button opens the Paywall when those are locked. */
export function CaptionsButton({ content, isOn, onChange }: CaptionsButtonProps) {
  const styles = useStyles();
  const hasLines = getSegments(content, 'transcript_line').length > 0;
  if (!hasLines && getLockedCount(content, 'transcript_line') === 0) return null;
  return (
    <IconButton
      icon={Captions}
      label={isOn ? 'Hide captions' : 'Show captions'}
      variant={isOn ? 'inverse' : 'translucent'}
      size={MIN_TOUCH_TARGET}
      onPress={() => (hasLines ? onChange(!isOn) : openPaywall('transcript_locked'))}
      style={!isOn && styles.offButton}
    />
  );
}

export function VideoCaption({ content, clock }: { content: ItemContent; clock: MediaClock }) {
  const styles = useStyles();
  const lines = useMemo(() => buildTranscriptLines(content.segmentList), [content.segmentList]);
  const line = lines[useClockValue(clock, (positionSec) => findLineIndex(lines, positionSec))];
  if (!line) return null;
  return (
    <AppText
      testID="video-caption"
      variant="bodySmall"
      weight="semiBold"
      color="inverseForeground"
      align="center"
      maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      style={styles.caption}
    >
      {line.text}
    </AppText>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  offButton: { backgroundColor: colors.backdrop },
  caption: {
    position: 'absolute',
    bottom: spacing.sm,
    maxWidth: '94%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: spacing.sm,
    backgroundColor: `${colors.inverseBackground}d9`,
  },
}));
