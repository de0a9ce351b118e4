import AsyncStorage from '@react-native-async-storage/async-storage';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { Provider } from 'react-redux';

import { AppTheme } from '@/features/navigation/AppTheme';
import { ServicesContext, type Services } from '@/services/services';
import type { AppStore } from '@/store/createStore';
import { loadStore } from '@/store/loadStore';
import { createThunkExtra } from '@/store/thunkExtra';
import { useAppFonts } from '@/theme/useAppFonts';

const routes = require.context('../app', true, /\.tsx$/);

void SplashScreen.preventAutoHideAsync();

export function Root({ services }: { services: Services }) {
  const [store, setStore] = useState<AppStore>();
  useEffect(() => {
    void loadStore(createThunkExtra(services, AsyncStorage)).then(setStore);
  }, [services]);

  const isReady = useAppFonts() && store !== undefined;
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <AppTheme>
          <ExpoRoot context={routes} />
        </AppTheme>
      </Provider>
    </ServicesContext>
  );
}
