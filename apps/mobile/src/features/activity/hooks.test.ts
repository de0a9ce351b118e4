import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { renderHookWithProviders } from '@/testing/renderWithProviders';
import { createTestStore } from '@/testing/testStore';
import { setTimeZone } from '@/testing/timeZone';

import { closeOpenSpans } from './recordActivity';
import { IDLE_TIMEOUT_MS, useReadingTime } from './useReadingTime';
import { useToday } from './useToday';

jest.mock('expo-router', () => ({
  useFocusEffect: (effect) => require('react').useEffect(effect, [effect]),
}));

beforeEach(() => {
  setTimeZone('Europe/Berlin');
  jest.useFakeTimers({ now: new Date('2026-03-10T23:00:00+01:00') });
});

afterEach(() => jest.useRealTimers());

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTime(durationMs));

function setAppState(status) {
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(status)));
}

describe('useReadingTime', () => {
  let app, reader;

  beforeEach(() => {
    app = createTestStore({ isOnline: false });
    reader = renderHookWithProviders(() => useReadingTime('article'), app);
  });

  function scrollAfter(durationMs) {
    advanceTime(durationMs);
    act(() => reader.result.current());
  }

  function getCountedMs() {
    act(() => app.store.dispatch(closeOpenSpans()));
    return app.store
      .getState()
      .activity.spans.reduce((sum, span) => sum + span.endMs - span.startMs, 0);
  }

  test('counts from opening through each scroll to leaving', () => {
    scrollAfter(40_000);
    scrollAfter(50_000);
    advanceTime(10_000);
    reader.unmount();
    expect(getCountedMs()).toBe(100_000);
  });

  test('counts none of an idle interval', () => {
    scrollAfter(IDLE_TIMEOUT_MS + 1);
    scrollAfter(5_000);
    expect(getCountedMs()).toBe(5_000);
  });

  test('counts neither the background nor the wait before the phone locks', () => {
    advanceTime(30_000);
    setAppState('background');
    advanceTime(30_000);
    setAppState('active');
    scrollAfter(5_000);
    expect(getCountedMs()).toBe(5_000);
  });
});

describe('useToday', () => {
  test('changes at midnight', () => {
    const { result } = renderHookWithProviders(() => useToday(), createTestStore());
    advanceTime(3_600_000);
    expect(result.current).toBe('2026-03-11');
  });

  test('follows a change of time zone on return to the foreground', () => {
    const { result } = renderHookWithProviders(() => useToday(), createTestStore());
    setTimeZone('Asia/Tokyo');
    setAppState('active');
    expect(result.current).toBe('2026-03-11');
  });
});
