import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { CoverThumbnail } from '@/components/CoverArt';
import { Logo } from '@/components/Logo';
import { useGetItemQuery } from '@/features/catalog/catalogApi';
import { useIsOnline } from '@/features/connectivity/hooks';
import { useAppSelector } from '@/store/hooks';
import { spacing } from '@/theme';

import { AskOfflineState } from './AskOfflineState';
import { selectItemId } from './assistantSlice';
import { useSuggestions } from './hooks';
import { BuildRoadmapCard } from './roadmap/BuildRoadmapCard';
import { SuggestedPrompts } from './SuggestedPrompts';

/** The Ask tab before the first question. */
export function AskWelcome() {
  const isOnline = useIsOnline();
  const itemId = useAppSelector(selectItemId);
  const { refetch } = useSuggestions();

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    >
      {isOnline ? (
        <>
          {itemId ? <ItemIntroduction itemId={itemId} /> : <GeneralIntroduction />}
          <SuggestedPrompts />
          {!itemId && <BuildRoadmapCard />}
        </>
      ) : (
        <AskOfflineState
          detail="Your library and downloads still work."
          onRetry={() => void refetch()}
        />
      )}
    </ScrollView>
  );
}

function GeneralIntroduction() {
  return (
    <View style={styles.introduction}>
      <Logo size={64} />
      <AppText role="heading" variant="display" align="center" style={styles.title}>
        What are you curious about?
      </AppText>
      <AppText align="center" style={styles.subtitle}>
        One answer, drawn from podcasts, books, videos and articles.
      </AppText>
    </View>
  );
}

function ItemIntroduction({ itemId }: { itemId: string }) {
  const { currentData: item } = useGetItemQuery(itemId);
  return (
    <View style={styles.introduction}>
      {item && <CoverThumbnail item={item} size={96} />}
      <AppText role="heading" variant="display" align="center" style={styles.title}>
        Ask about this
      </AppText>
      <AppText align="center" style={styles.subtitle}>
        The answer starts here, then brings in other sources where they help.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.gap,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.gap,
  },
  introduction: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  title: { maxWidth: 280, marginTop: spacing.xs },
  subtitle: { maxWidth: 300 },
});
