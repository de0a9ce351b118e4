import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Quote from 'lucide-react-native/icons/quote';

import { PromotionCard } from '@/components/PromotionCard';
import { useToday } from '@/features/activity/useToday';
import { formatCount, formatDuration, joinDetails } from '@/formatting';
import { useAppSelector } from '@/store/hooks';

import { useReviewSession } from './hooks';
import { formatRelativeDate } from './reviewText';
import { selectIsReviewLoaded, selectReviewAccess } from './selectors';

const SECONDS_PER_HIGHLIGHT = 25;

function useCardContent() {
  const today = useToday();
  const access = useAppSelector(selectReviewAccess);
  const isLoaded = useAppSelector(selectIsReviewLoaded);
  const { dueHighlights, reviewedCount, nextDate } = useReviewSession();
  const dueCount = dueHighlights.length;

  if (access === 'withheld') return null;
  if (access === 'needsPremium') {
    return { icon: Quote, subtitle: 'Early access with Premium', actionLabel: 'See how' };
  }
  if (!isLoaded || !nextDate) {
    return { icon: Quote, subtitle: 'Remember what you save', actionLabel: 'Start' };
  }
  if (dueCount === 0) {
    const subtitle = `Next one ${formatRelativeDate(nextDate, today)}`;
    return { icon: Check, subtitle, actionLabel: 'View' };
  }
  const duration = formatDuration(dueCount * SECONDS_PER_HIGHLIGHT);
  return {
    icon: Quote,
    subtitle: joinDetails(formatCount(dueCount, 'highlight'), duration),
    actionLabel: reviewedCount > 0 ? 'Resume' : 'Start',
  };
}

export function DailyReviewCard() {
  const content = useCardContent();
  if (!content) return null;
  return (
    <PromotionCard
      icon={content.icon}
      title="Daily review"
      subtitle={content.subtitle}
      action={{
        label: content.actionLabel,
        accessibilityLabel: `${content.actionLabel}, daily review`,
        onPress: () => router.push('/review'),
      }}
    />
  );
}
