import BookOpen from 'lucide-react-native/icons/book-open';
import Check from 'lucide-react-native/icons/check';
import Repeat from 'lucide-react-native/icons/repeat';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import type { SavedHighlight } from '@/api/generated/schema';
import { PillButton } from '@/components/PillButton';
import { RaisedButton } from '@/components/RaisedButton';
import { ReplayButton } from '@/features/highlights/ReplayButton';
import { openItem } from '@/features/navigation/openItem';
import { endReplay } from '@/features/player/playbackThunks';
import { selectCardsById } from '@/features/sync/selectors';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { durations, spacing, useIsNarrow } from '@/theme';

import { recordReview } from './recordReview';
import { ReviewCard } from './ReviewCard';

interface ReviewStepProps {
  highlight: SavedHighlight;
  followingCount: number;
}

/** One highlight with its answers. Key it by the highlight's id: unmounting ends its replay. */
export function ReviewStep({ highlight, followingCount }: ReviewStepProps) {
  const dispatch = useAppDispatch();
  const card = useAppSelector((state) => selectCardsById(state)[highlight.itemId]);
  const isNarrow = useIsNarrow();
  const groupStyle = [styles.step, !isNarrow && styles.row];
  const buttonStyle = !isNarrow && styles.button;
  useEffect(() => () => dispatch(endReplay()), [dispatch]);

  return (
    <View style={styles.step}>
      {card && (
        <Animated.View entering={FadeIn.duration(durations.collapse)}>
          <ReviewCard card={card} highlight={highlight} followingCount={followingCount} />
        </Animated.View>
      )}
      {card?.available && (
        <View style={groupStyle}>
          <ReplayButton card={card} highlight={highlight} style={buttonStyle} />
          <PillButton
            icon={BookOpen}
            label="Open passage"
            onPress={() => openItem(card.id, highlight)}
            style={buttonStyle}
          />
        </View>
      )}
      <View style={groupStyle}>
        <RaisedButton
          variant="secondary"
          icon={Repeat}
          label="Show again"
          onPress={() => dispatch(recordReview(highlight.id, false))}
          style={[buttonStyle, styles.showAgainButton]}
        />
        <RaisedButton
          icon={Check}
          label="Got it"
          onPress={() => dispatch(recordReview(highlight.id, true))}
          style={buttonStyle}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  step: { gap: spacing.gap },
  row: { flexDirection: 'row' },
  button: { flex: 1 },
  // Keeps the label on one line on a 320-point screen.
  showAgainButton: { minWidth: 164 },
});
