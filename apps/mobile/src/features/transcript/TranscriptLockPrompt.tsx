import type { StyleProp, ViewStyle } from 'react-native';

import type { Card } from '@/api/generated/schema';
import { UpgradePrompt } from '@/components/UpgradePrompt';
import { openPaywall } from '@/features/navigation/openPaywall';
import { formatDuration } from '@/formatting';

interface TranscriptLockPromptProps {
  card: Card;
  /** The end of the readable lines, if there are any. */
  readableEndSec?: number;
  style?: StyleProp<ViewStyle>;
}

export function TranscriptLockPrompt({ card, readableEndSec, style }: TranscriptLockPromptProps) {
  const lockedSec = (card.durationSec ?? 0) - (readableEndSec ?? Infinity);
  const lockedPart = lockedSec > 0 ? `the other ${formatDuration(lockedSec)}` : 'every word';
  return (
    <UpgradePrompt
      title={readableEndSec === undefined ? 'Transcript in Premium' : 'That’s the first 20%'}
      subtitle={`The ${card.type === 'video' ? 'video' : 'audio'} keeps playing for free.`}
      message={`Read along with ${lockedPart}, and every other transcript, with Premium.`}
      actionLabel="Unlock the transcript"
      onPress={() => openPaywall('transcript_locked')}
      style={style}
    />
  );
}
