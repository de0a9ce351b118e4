import { router } from 'expo-router';
import Shapes from 'lucide-react-native/icons/shapes';
import SunMoon from 'lucide-react-native/icons/sun-moon';

import { SettingsRow } from '@/components/SettingsRow';
import { DailyGoalRow } from '@/features/activity/DailyGoalRow';
import { useCurrentUser } from '@/features/session/hooks';
import { formatCount } from '@/formatting';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { OptionRow } from './OptionRow';
import { SettingsSection } from './SettingsSection';
import { selectAppearance, settingsChanged } from './settingsSlice';

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function FeedSection() {
  const dispatch = useAppDispatch();
  const interestCount = useCurrentUser()?.interests.length ?? 0;
  return (
    <SettingsSection title="Your feed">
      <SettingsRow
        icon={Shapes}
        label="Interests"
        value={formatCount(interestCount, 'topic')}
        onPress={() => router.push('/interests')}
      />
      <DailyGoalRow />
      <OptionRow
        icon={SunMoon}
        label="Appearance"
        options={APPEARANCE_OPTIONS}
        value={useAppSelector(selectAppearance)}
        onChange={(appearance) => dispatch(settingsChanged({ appearance }))}
      />
    </SettingsSection>
  );
}
