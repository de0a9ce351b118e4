import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import Quote from 'lucide-react-native/icons/quote';

import { EmptyState } from '@/components/EmptyState';
import { ListGroup } from '@/components/ListGroup';
import { SettingsRow } from '@/components/SettingsRow';
import { openPaywall } from '@/features/navigation/openPaywall';

import { DAILY_REVIEW_LIMIT } from './schedule';

/** What a free user sees in place of the review. */
export function ReviewIntroduction() {
  return (
    <>
      <EmptyState
        icon={Quote}
        title="Remember what you save"
        message="Daily review brings your highlights back before they fade. It’s in early access for Premium members."
        action={{ label: 'See Premium', onPress: () => openPaywall('early_access') }}
      />
      <ListGroup>
        <SettingsRow
          icon={CalendarDays}
          label={`Up to ${DAILY_REVIEW_LIMIT} highlights a day`}
          description="About two minutes, offline too"
        />
        <SettingsRow
          icon={Check}
          tone="success"
          label="Paced by your memory"
          description="What you know returns less often"
        />
        <SettingsRow
          icon={Play}
          tone="podcast"
          label="Back to the source"
          description="Replay the audio or open the passage"
        />
      </ListGroup>
    </>
  );
}
