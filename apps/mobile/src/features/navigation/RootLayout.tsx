import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Toaster } from 'sonner-native';

import { RootNavigator } from './RootNavigator';

export function RootLayout() {
  useEffect(() => SplashScreen.hide(), []);

  return (
    <GestureHandlerRootView>
      <BottomSheetModalProvider>
        <RootNavigator />
      </BottomSheetModalProvider>
      <Toaster />
    </GestureHandlerRootView>
  );
}
