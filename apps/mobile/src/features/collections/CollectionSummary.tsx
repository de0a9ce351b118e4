import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { RaisedButton } from '@/components/RaisedButton';
import { UpgradePrompt } from '@/components/UpgradePrompt';
import { openPaywall } from '@/features/navigation/openPaywall';
import { playAll } from '@/features/player/queueThunks';
import { isPlayable } from '@/features/player/tracks';
import { formatCount, formatDuration, getItemSeconds, joinDetails } from '@/formatting';
import { useAppDispatch } from '@/store/hooks';
import { spacing } from '@/theme';

import { CollectionCovers } from './CollectionCovers';
import type { Collection } from './hooks';

const COVERS_HEIGHT = 176;

interface CollectionSummaryProps {
  collection: Collection;
  onAddItems: () => void;
}

export function CollectionSummary({ collection, onAddItems }: CollectionSummaryProps) {
  const dispatch = useAppDispatch();
  const { name, cards, readOnly } = collection;
  const playableCount = cards.filter(isPlayable).length;
  const totalSec = cards.reduce(
    (sum, card) => sum + (card.available ? getItemSeconds(card) : 0),
    0,
  );

  return (
    <View style={styles.summary}>
      <CollectionCovers collection={collection} height={COVERS_HEIGHT} />
      <View style={styles.text}>
        <AppText role="heading" variant="titleLarge">
          {name}
        </AppText>
        <AppText variant="bodySmall" color="foregroundSubtle">
          {joinDetails(
            formatCount(cards.length, 'item'),
            totalSec > 0 && formatDuration(totalSec),
            playableCount > 0 && playableCount < cards.length && `${playableCount} with audio`,
          )}
        </AppText>
      </View>
      <View style={styles.buttons}>
        {playableCount > 0 && (
          <RaisedButton
            label="Play all"
            icon={Play}
            isIconFilled
            style={styles.button}
            onPress={() => dispatch(playAll(cards))}
          />
        )}
        {!readOnly && (
          <RaisedButton
            variant="secondary"
            label="Add items"
            icon={Plus}
            style={styles.button}
            onPress={onAddItems}
          />
        )}
      </View>
      {readOnly && (
        <UpgradePrompt
          variant="subtle"
          title="This collection is read-only"
          message="Everything in it is safe and still opens. Go Premium to edit it again."
          onPress={() => openPaywall('collection_read_only')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md, paddingBottom: spacing.lg },
  text: { gap: 2, paddingHorizontal: spacing.xs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap },
  button: { flexGrow: 1 },
});
