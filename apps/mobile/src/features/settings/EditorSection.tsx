import { router } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { SettingsRow } from '@/components/SettingsRow';
import { useCurrentUser } from '@/features/session/hooks';

import { SettingsSection } from './SettingsSection';

export function EditorSection() {
  if (useCurrentUser()?.role !== 'editor') return null;
  return (
    <SettingsSection title="Editor">
      <SettingsRow
        icon={ShieldCheck}
        tone="wiki"
        label="Admin console"
        description="Import, review and publish"
        onPress={() => router.push('/admin')}
      />
    </SettingsSection>
  );
}
