import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';

export function NotFoundScreen() {
  return (
    <Screen isScrollable>
      <EmptyState
        icon={Compass}
        title="We can’t find that page"
        message="The link may be incomplete or out of date."
        action={{ label: 'Go to your feed', onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
