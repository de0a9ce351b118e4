import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Crown from 'lucide-react-native/icons/crown';
import ExternalLink from 'lucide-react-native/icons/external-link';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import ReceiptText from 'lucide-react-native/icons/receipt-text';

import type { Profile } from '@/api/generated/schema';
import { AppText } from '@/components/AppText';
import { IconTile } from '@/components/IconTile';
import { ListGroup } from '@/components/ListGroup';
import { RaisedButton } from '@/components/RaisedButton';
import { SettingsRow } from '@/components/SettingsRow';
import { Sheet, type SheetProps } from '@/components/Sheet';

import { formatDate, PERIODS } from './planText';
import { describeEntitlement, TIER_NAMES } from './subscriptionText';
import { useManageSubscription } from './useManageSubscription';

/** "daily_review" reads "Daily review". */
function formatFeatureName(featureId: string): string {
  return featureId.charAt(0).toUpperCase() + featureId.slice(1).replaceAll('_', ' ');
}

interface SubscriptionSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  user: Profile;
}

export function SubscriptionSheet({ user, isOpen, onClose }: SubscriptionSheetProps) {
  const manageSubscription = useManageSubscription();
  const { entitlement, earlyAccessFeatures } = user;
  const { tier, source, billingPeriod, expiresAt, willRenew } = entitlement;
  const chargeLabel = tier === 'trial' ? 'First charge' : 'Next charge';
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={TIER_NAMES[tier]}
      leading={<IconTile icon={Crown} tone="premium" size={40} />}
    >
      <AppText>{describeEntitlement(entitlement)}</AppText>
      <ListGroup>
        <SettingsRow
          icon={ReceiptText}
          label="Plan"
          value={billingPeriod ? PERIODS[billingPeriod].name : 'Complimentary'}
        />
        {expiresAt && (
          <SettingsRow
            icon={CalendarClock}
            label={willRenew ? chargeLabel : 'Ends'}
            value={formatDate(expiresAt)}
          />
        )}
        {earlyAccessFeatures.length > 0 && (
          <SettingsRow
            icon={FlaskConical}
            label="Early access"
            description={earlyAccessFeatures.map(formatFeatureName).join(', ')}
          />
        )}
      </ListGroup>
      {source === 'store' && (
        <RaisedButton
          variant="secondary"
          label={willRenew ? 'Change or cancel' : 'Manage in the store'}
          trailingIcon={ExternalLink}
          onPress={() => {
            onClose();
            manageSubscription();
          }}
        />
      )}
    </Sheet>
  );
}
