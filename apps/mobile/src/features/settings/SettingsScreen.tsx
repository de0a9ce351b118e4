import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SubscriptionCard } from '@/features/billing/SubscriptionCard';

import { AboutSection } from './AboutSection';
import { AccountSection } from './AccountSection';
import { EditorSection } from './EditorSection';
import { FeedSection } from './FeedSection';
import { PlaybackSection } from './PlaybackSection';

export function SettingsScreen() {
  return (
    <Screen isScrollable edges={['top']} header={<ScreenHeader title="Settings" />}>
      <SubscriptionCard />
      <EditorSection />
      <FeedSection />
      <PlaybackSection />
      <AccountSection />
      <AboutSection />
    </Screen>
  );
}
