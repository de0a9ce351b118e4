import { Tabs } from 'expo-router/js-tabs';
import GalleryVerticalEnd from 'lucide-react-native/icons/gallery-vertical-end';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Settings from 'lucide-react-native/icons/settings';
import Sparkles from 'lucide-react-native/icons/sparkles';

import { TabBar, type TabDefinition } from '@/components/TabBar';
import { MiniPlayer } from '@/features/player/MiniPlayer';

const TABS: TabDefinition[] = [
  { routeName: 'index', label: 'Feed', icon: GalleryVerticalEnd },
  { routeName: 'ask', label: 'Ask', icon: Sparkles },
  { routeName: 'library', label: 'Library', icon: LibraryBig },
  { routeName: 'settings', label: 'Settings', icon: Settings },
];

export function TabsLayout() {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} tabs={TABS} accessory={<MiniPlayer />} />}
    >
      <Tabs.Screen name="index" />
    </Tabs>
  );
}
