import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Card } from '@/api/generated/schema';
import type { ButtonAction } from '@/components/buttonTypes';
import { SectionHeading } from '@/components/SectionHeading';
import { useIsPremium } from '@/features/session/hooks';
import { spacing } from '@/theme';

import { FeaturedCard, FeaturedUpgradeCard } from './FeaturedCard';
import { ResumeCard } from './ResumeCard';

/** How much narrower than the screen's content a featured card is, so that the next one shows. */
const NEXT_CARD_OFFSET = 36;
const MAX_FEATURED_CARD_WIDTH = 380;
const RESUME_CARD_WIDTH = 252;

interface RailProps {
  title: string;
  action?: ButtonAction;
  cardWidth: number;
  children: ReactNode;
}

function Rail({ title, action, cardWidth, children }: RailProps) {
  return (
    <View>
      <SectionHeading title={title} action={action} style={styles.heading} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        decelerationRate="fast"
        snapToInterval={cardWidth + spacing.gap}
        contentContainerStyle={styles.cards}
      >
        {children}
      </ScrollView>
    </View>
  );
}

export function FeaturedRail({ cards, lockedCount }: { cards: Card[]; lockedCount: number }) {
  const contentWidth = useWindowDimensions().width - 2 * spacing.lg;
  const cardWidth = Math.min(contentWidth - NEXT_CARD_OFFSET, MAX_FEATURED_CARD_WIDTH);
  return (
    <Rail
      title="Featured"
      action={{ label: 'See all', onPress: () => router.push('/featured') }}
      cardWidth={cardWidth}
    >
      {cards.map((card) => (
        <FeaturedCard key={card.id} card={card} width={cardWidth} />
      ))}
      {lockedCount > 0 && <FeaturedUpgradeCard lockedCount={lockedCount} width={cardWidth} />}
    </Rail>
  );
}

export function ContinueRail({ cards }: { cards: Card[] }) {
  const isPremium = useIsPremium();
  const contentWidth = useWindowDimensions().width - 2 * spacing.lg;
  const cardWidth = cards.length === 1 ? contentWidth : RESUME_CARD_WIDTH;
  const downloadsAction = {
    label: 'Downloads',
    onPress: () => router.navigate('/library?tab=downloads'),
  };
  return (
    <Rail title="Continue" action={isPremium ? downloadsAction : undefined} cardWidth={cardWidth}>
      {cards.map((card) => (
        <ResumeCard key={card.id} card={card} width={cardWidth} />
      ))}
    </Rail>
  );
}

const styles = StyleSheet.create({
  heading: { marginHorizontal: spacing.lg },
  cards: { gap: spacing.gap, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
