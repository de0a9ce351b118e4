import Quote from 'lucide-react-native/icons/quote';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { EmptyState } from '@/components/EmptyState';
import { navigateBack } from '@/components/navigateBack';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useAppSelector } from '@/store/hooks';
import { spacing } from '@/theme';

import { useReviewRefresh, useReviewSession } from './hooks';
import { ReviewContent } from './ReviewContent';
import { ReviewIntroduction } from './ReviewIntroduction';
import { selectIsReviewLoaded, selectReviewAccess } from './selectors';

export function ReviewScreen() {
  const access = useAppSelector(selectReviewAccess);
  const isLoaded = useAppSelector(selectIsReviewLoaded);
  const { dueHighlights, reviewedCount } = useReviewSession();
  const query = useReviewRefresh();
  const isInProgress = access === 'granted' && isLoaded && dueHighlights.length > 0;

  return (
    <Screen
      // Remounting resets the scroll position, so each highlight starts at its first line.
      key={dueHighlights[0]?.id}
      isScrollable
      contentStyle={styles.content}
      header={
        <ScreenHeader
          title="Daily review"
          navigation="close"
          actions={
            isInProgress && (
              <AppText variant="caption" color="foregroundSubtle">
                {reviewedCount + 1} of {reviewedCount + dueHighlights.length}
              </AppText>
            )
          }
        />
      }
    >
      {access === 'granted' && <ReviewContent query={query} />}
      {access === 'needsPremium' && <ReviewIntroduction />}
      {access === 'withheld' && (
        <EmptyState
          icon={Quote}
          title="Not available right now"
          message="Your highlights are safe in your library."
          action={{ label: 'Go back', onPress: navigateBack }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.gap } });
