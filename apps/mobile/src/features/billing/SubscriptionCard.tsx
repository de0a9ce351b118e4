import Crown from 'lucide-react-native/icons/crown';
import { useState } from 'react';

import { PromotionCard } from '@/components/PromotionCard';
import { openPaywall } from '@/features/navigation/openPaywall';
import { useCurrentUser, useIsPremium } from '@/features/session/hooks';

import { SubscriptionSheet } from './SubscriptionSheet';
import { summarizeEntitlement, TIER_NAMES } from './subscriptionText';

export function SubscriptionCard() {
  const user = useCurrentUser();
  const isPremium = useIsPremium();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!user) return null;

  const action = isPremium
    ? { label: 'Manage', onPress: () => setIsSheetOpen(true) }
    : { label: 'Upgrade', onPress: () => openPaywall() };
  return (
    <>
      <PromotionCard
        icon={Crown}
        title={TIER_NAMES[user.entitlement.tier]}
        subtitle={summarizeEntitlement(user.entitlement)}
        action={action}
      />
      <SubscriptionSheet user={user} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
