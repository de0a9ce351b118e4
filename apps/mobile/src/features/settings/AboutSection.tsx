import FileText from 'lucide-react-native/icons/file-text';
import Shield from 'lucide-react-native/icons/shield';

import { SettingsRow } from '@/components/SettingsRow';
import { useOpenLegalPage } from '@/features/onboarding/legalPages';

import { SettingsSection } from './SettingsSection';

export function AboutSection() {
  const openLegalPage = useOpenLegalPage();
  return (
    <SettingsSection title="About">
      <SettingsRow
        icon={FileText}
        tone="neutral"
        label="Terms"
        onPress={() => openLegalPage('termsUrl')}
      />
      <SettingsRow
        icon={Shield}
        tone="neutral"
        label="Privacy Policy"
        onPress={() => openLegalPage('privacyUrl')}
      />
    </SettingsSection>
  );
}
