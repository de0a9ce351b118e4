import AsyncStorage from '@react-native-async-storage/async-storage';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { Provider } from 'react-redux';

import { ServicesContext, type Services } from '@/services/services';
import type { AppStore } from '@/store/createStore';
import { loadStore } from '@/store/loadStore';
import { createThunkExtra } from '@/store/thunkExtra';

const routes = require.context('../app', true, /\.tsx$/);

// RootLayout hides it when the first screen can render.
void SplashScreen.preventAutoHideAsync();

export function Root({ services }: { services: Services }) {
  const [store, setStore] = useState<AppStore>();
  useEffect(() => {
    void loadStore(createThunkExtra(services, AsyncStorage)).then(setStore);
  }, [services]);

  if (!store) return null;
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <ExpoRoot context={routes} />
      </Provider>
    </ServicesContext>
  );
}
