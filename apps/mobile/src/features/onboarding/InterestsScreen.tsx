import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { CircularProgress } from '@/components/CircularProgress';
import { Icon } from '@/components/Icon';
import { InlineError } from '@/components/InlineError';
import { navigateBack } from '@/components/navigateBack';
import { RaisedButton } from '@/components/RaisedButton';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useCurrentUser } from '@/features/session/hooks';
import { useUpdateUserMutation } from '@/features/session/sessionApi';
import { MIN_INTEREST_COUNT } from '@/features/session/sessionSlice';
import { signOut } from '@/features/session/sessionThunks';
import { useAppDispatch } from '@/store/hooks';
import { MAX_CONTROL_FONT_SCALE, spacing, useIsNarrow } from '@/theme';

import { OnboardingHeader } from './OnboardingHeader';
import { getFormErrorMessage } from './formErrorMessage';
import { TopicGrid } from './TopicGrid';

/** The last step of onboarding, and the editor for the interests of an existing user. */
export function InterestsScreen() {
  const dispatch = useAppDispatch();
  const savedIds = useCurrentUser()?.interests ?? [];
  const [isOnboarding] = useState(savedIds.length < MIN_INTEREST_COUNT);
  const [selectedIds, setSelectedIds] = useState(savedIds);
  const isNarrow = useIsNarrow();
  const [updateUser, { isLoading, error }] = useUpdateUserMutation();

  function toggleTopic(topicId: string) {
    setSelectedIds((ids) =>
      ids.includes(topicId) ? ids.filter((id) => id !== topicId) : [...ids, topicId],
    );
  }

  async function saveInterests() {
    const result = await updateUser({ interests: selectedIds });
    // After onboarding, the route guard opens the feed.
    if (!result.error && !isOnboarding) navigateBack();
  }

  const header = isOnboarding ? (
    <OnboardingHeader step={3} onBack={() => dispatch(signOut())} />
  ) : (
    <ScreenHeader navigation="back" title="Interests" />
  );
  const footer = (
    <View style={styles.footer}>
      {error && <InlineError message={getFormErrorMessage(error)} />}
      <View style={styles.row}>
        <SelectionSummary selectedCount={selectedIds.length} />
        <RaisedButton
          label={isOnboarding ? 'Continue' : 'Save'}
          trailingIcon={isOnboarding && !isNarrow ? ArrowRight : undefined}
          disabled={selectedIds.length < MIN_INTEREST_COUNT}
          isLoading={isLoading}
          onPress={saveInterests}
          style={styles.button}
        />
      </View>
    </View>
  );

  return (
    <Screen isScrollable header={header} footer={footer}>
      <View style={styles.introduction}>
        <AppText role="heading" variant="display">
          What pulls you in?
        </AppText>
        <AppText>Pick at least {MIN_INTEREST_COUNT} topics. Your feed starts there.</AppText>
      </View>
      <TopicGrid selectedIds={selectedIds} onToggle={toggleTopic} />
    </Screen>
  );
}

function SelectionSummary({ selectedCount }: { selectedCount: number }) {
  const isNarrow = useIsNarrow();
  const missingCount = MIN_INTEREST_COUNT - selectedCount;
  return (
    <>
      {!isNarrow && (
        <CircularProgress progress={selectedCount / MIN_INTEREST_COUNT} size={36}>
          {missingCount <= 0 && <Icon icon={Check} size={16} color="progressForeground" />}
        </CircularProgress>
      )}
      <View accessible aria-live="polite" style={styles.summary}>
        <AppText variant="subtitle" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
          {selectedCount} picked
        </AppText>
        <AppText variant="caption" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
          {missingCount > 0 ? `${missingCount} more to go` : 'Add more any time'}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  introduction: {
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
  footer: { gap: spacing.gap },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  summary: { flex: 1 },
  button: { minWidth: '48%' },
});
