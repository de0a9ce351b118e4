import { act, fireEvent } from '@testing-library/react-native';
import { measureRenders } from 'reassure';

import {
  createLongEpisodeApp,
  FeedCards,
  LongEpisodeScreen,
  START_SEC,
} from '@/testing/playbackScenario';
import { createWrapper } from '@/testing/renderWithProviders';

jest.mock('@shopify/flash-list', () => require('@/testing/flashListMock'));
jest.mock('expo-router', () => ({ useLocalSearchParams: () => ({}), useNavigation: () => ({}) }));

const TICK_COUNT = 60;

async function measurePlayback(element, prepareScreen = (_screen) => {}) {
  const app = await createLongEpisodeApp();
  await measureRenders(element, {
    wrapper: createWrapper(app),
    beforeEach: () => app.audioPlayer.emitStatus('playing', START_SEC),
    async scenario(screen) {
      prepareScreen(screen);
      for (let tick = 1; tick <= TICK_COUNT; tick += 1) {
        act(() => app.audioPlayer.emitStatus('playing', START_SEC + tick / 2));
      }
    },
  });
}

test('transcript of 2,500 lines during 60 ticks', () =>
  measurePlayback(<LongEpisodeScreen />, (screen) =>
    fireEvent.press(screen.getByRole('tab', { name: 'Transcript' })),
  ));

test('feed cards during 60 ticks', () => measurePlayback(<FeedCards />));
