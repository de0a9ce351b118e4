import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import Quote from 'lucide-react-native/icons/quote';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { ListGroup } from '@/components/ListGroup';
import { SettingsRow } from '@/components/SettingsRow';
import { UpgradePrompt } from '@/components/UpgradePrompt';
import { openPaywall } from '@/features/navigation/openPaywall';
import { spacing } from '@/theme';

import { DAILY_REVIEW_LIMIT } from './schedule';

/** What a free user sees in place of the review. */
export function ReviewIntroduction() {
  return (
    <>
      <EmptyState
        isCompact
        icon={Quote}
        title="Remember what you save"
        message="Daily review brings your highlights back just before they fade."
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
      <UpgradePrompt
        title="In early access"
        message="Premium members get new features first."
        onPress={() => openPaywall('early_access')}
        style={styles.prompt}
      />
    </>
  );
}

const styles = StyleSheet.create({ prompt: { marginTop: spacing.xs } });
