import { router, Stack } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { useCurrentUser } from '@/features/session/hooks';

export function AdminLayout() {
  if (useCurrentUser()?.role === 'editor') return <Stack screenOptions={{ headerShown: false }} />;
  return (
    <Screen isScrollable>
      <EmptyState
        icon={ShieldCheck}
        title="For editors only"
        message="Your account can’t open this part of Tangent."
        action={{ label: 'Go to your feed', onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
