import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Card, SavedHighlight } from '@/api/generated/schema';
import { PillButton } from '@/components/PillButton';
import { endReplay } from '@/features/player/playbackThunks';
import { selectIsReplaying } from '@/features/player/playerSelectors';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { isReplayable, replayHighlight } from './replayHighlight';

interface ReplayButtonProps {
  card: Card;
  highlight: SavedHighlight;
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing for a highlight without a recording. */
export function ReplayButton({ card, highlight, style }: ReplayButtonProps) {
  const dispatch = useAppDispatch();
  const isReplaying = useAppSelector((state) =>
    selectIsReplaying(state, card.id, highlight.startSec ?? 0),
  );
  if (!isReplayable(card, highlight)) return null;

  return isReplaying ? (
    <PillButton
      icon={Square}
      label="Stop"
      color="linkForeground"
      onPress={() => dispatch(endReplay())}
      style={style}
    />
  ) : (
    <PillButton
      icon={Play}
      label="Replay"
      onPress={() => void dispatch(replayHighlight(card, highlight))}
      style={style}
    />
  );
}
