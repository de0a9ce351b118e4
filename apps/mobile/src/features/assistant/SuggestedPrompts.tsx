import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { StyleSheet, View } from 'react-native';

import { mapFailure } from '@/api/failure';
import { AppText } from '@/components/AppText';
import { CoverArt } from '@/components/CoverArt';
import { Icon } from '@/components/Icon';
import { Skeleton, SkeletonGroup } from '@/components/Skeleton';
import { StatusBanner } from '@/components/StatusBanner';
import { SurfaceCard } from '@/components/SurfaceCard';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { radii, spacing, useIsNarrow } from '@/theme';

import { selectItemId } from './assistantSlice';
import { askQuestion } from './assistantThunks';
import { useSuggestions } from './hooks';
import { PromptList } from './PromptList';

const TILE_COUNT = 4;
const TILE_HEIGHT = 116;
const COVER_SIZE = 42;

export function SuggestedPrompts() {
  const dispatch = useAppDispatch();
  const isNarrow = useIsNarrow();
  const hasItem = useAppSelector(selectItemId) !== null;
  const { currentData: suggestions, error, refetch } = useSuggestions();
  const sendPrompt = (text: string) => void dispatch(askQuestion(text));

  if (!suggestions && error) {
    return (
      <StatusBanner
        icon={CloudAlert}
        title="Suggestions didn’t load"
        message={mapFailure(error).message}
        action={{ label: 'Retry', onPress: () => void refetch() }}
      />
    );
  }
  if (!suggestions) {
    return (
      <SkeletonGroup style={styles.grid}>
        {Array.from({ length: TILE_COUNT }, (_, index) => (
          <Skeleton key={index} height={TILE_HEIGHT} radius={radii.card} style={styles.cell} />
        ))}
      </SkeletonGroup>
    );
  }
  if (hasItem || isNarrow) {
    return <PromptList prompts={suggestions.items.map(({ text }) => text)} onSelect={sendPrompt} />;
  }
  return (
    <View style={styles.grid}>
      {suggestions.items.slice(0, TILE_COUNT).map(({ text, card }) => (
        <SurfaceCard
          key={text}
          testID="suggested-prompt"
          onPress={() => sendPrompt(text)}
          style={[styles.cell, styles.tile]}
        >
          <View style={styles.tileHeader}>
            <CoverArt
              // The podcast format is the square one, without a spine or an overlay.
              item={{ ...card, type: 'podcast' }}
              width={COVER_SIZE}
              radius={radii.thumbnail}
              hasTitle={false}
            />
            <Icon icon={ArrowUpRight} size={18} color="foregroundSubtle" />
          </View>
          <AppText variant="subtitle">{text}</AppText>
        </SurfaceCard>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap },
  cell: { flexBasis: '45%', flexGrow: 1 },
  tile: { minHeight: TILE_HEIGHT, gap: spacing.sm, padding: spacing.md },
  tileHeader: { flexDirection: 'row', justifyContent: 'space-between' },
});
