import { audioPlayed } from '@/features/player/playerSlice';
import { clockSlice } from '@/features/sync/clockSlice';
import { selectOutboxEntries } from '@/features/sync/outboxSlice';
import { buildCard } from '@/testing/factories';
import { createTestStore } from '@/testing/testStore';
import { setTimeZone } from '@/testing/timeZone';

import { activityApi } from './activityApi';
import { selectGoalMinutes, setDailyGoal } from './dailyGoal';
import { listWeekDates } from './localDate';
import { closeOpenSpans, recordActivity } from './recordActivity';
import { selectDayMinutes, selectStreakDays } from './selectors';

const TICK_SEC = 0.5;

let app;

beforeEach(() => {
  jest.useFakeTimers();
  setTimeZone('America/New_York');
  setTime('2026-03-10T12:00:00-04:00');
  app = createTestStore({ isOnline: false });
});

afterEach(() => jest.useRealTimers());

const setTime = (time) => jest.setSystemTime(new Date(time));
const getMinutes = (date = '2026-03-10') => selectDayMinutes(app.store.getState(), date);
const getStreakDays = (today) => selectStreakDays(app.store.getState(), today);
const listQueuedData = () =>
  selectOutboxEntries(app.store.getState()).map(({ request }) => request.data);

/** Advances the clock without running timers, as Android does in the background. */
function playAudio(durationSec, onTick = () => {}) {
  for (let tick = 0; tick < durationSec / TICK_SEC; tick += 1) {
    setTime(Date.now() + TICK_SEC * 1000);
    app.store.dispatch(audioPlayed({ card: buildCard(), elapsedSec: TICK_SEC }));
    onTick();
  }
}

function recordMinutes(startTime, minutes) {
  setTime(Date.parse(startTime) + minutes * 60_000);
  app.store.dispatch(recordActivity('item-1', minutes * 60));
  app.store.dispatch(closeOpenSpans());
}

async function receiveActivity(response) {
  const activity = {
    since: '2026-03-03',
    spans: [],
    earlierStreakDays: 0,
    goal: null,
    ...response,
  };
  app.server.reset();
  app.server.onGet('/activity').reply(200, activity);
  await app.store.dispatch(
    activityApi.endpoints.getRecentActivity.initiate(activity.since, { forceRefetch: true }),
  );
}

describe('listening', () => {
  test('counts without timers', () => {
    playAudio(120);
    expect(getMinutes()).toBe(2);
  });

  test('does not count a pause', () => {
    playAudio(30);
    setTime(Date.now() + 600_000);
    playAudio(30);
    expect(getMinutes()).toBe(1);
  });

  test('queues its last seconds after it stops', async () => {
    playAudio(4);
    await jest.advanceTimersByTimeAsync(2_000);
    expect(listQueuedData()).toMatchObject([{ endedAt: '2026-03-10T16:00:04.000Z' }]);
  });

  test('offline is one queued request', () => {
    playAudio(180);
    expect(listQueuedData()).toEqual([
      {
        itemId: 'item-1',
        date: '2026-03-10',
        startedAt: '2026-03-10T16:00:00.000Z',
        endedAt: '2026-03-10T16:03:00.000Z',
      },
    ]);
  });

  test('survives a restart', async () => {
    playAudio(60);
    const store = await app.restart();
    expect(selectDayMinutes(store.getState(), '2026-03-10')).toBe(1);
  });

  test('while reading another item counts once', () => {
    playAudio(120, () => app.store.dispatch(recordActivity('article', TICK_SEC)));
    expect(getMinutes()).toBe(2);
  });
});

describe('the server’s spans', () => {
  const span = {
    itemId: 'item-2',
    date: '2026-03-10',
    startedAt: '2026-03-10T16:01:00Z',
    endedAt: '2026-03-10T16:05:00Z',
  };

  test('add only the time that this device has not counted', async () => {
    recordMinutes('2026-03-10T16:00:00Z', 2);
    await receiveActivity({ spans: [span] });
    await receiveActivity({ spans: [span] });
    expect(getMinutes()).toBe(5);
  });

  test('are compared on the server’s clock', async () => {
    app.store.dispatch(clockSlice.actions.clockOffsetMeasured(-3_600_000));
    recordMinutes('2026-03-10T17:01:00Z', 4);
    await receiveActivity({ spans: [span] });
    expect(getMinutes()).toBe(4);
  });
});

describe('midnight', () => {
  test('splits listening between the two dates', () => {
    setTime('2026-03-10T23:59:00-04:00');
    playAudio(180);
    expect([getMinutes('2026-03-10'), getMinutes('2026-03-11')]).toEqual([1, 2]);
  });

  test('splits one report that crosses it', () => {
    recordMinutes('2026-03-10T23:58:00-04:00', 5);
    expect([getMinutes('2026-03-10'), getMinutes('2026-03-11')]).toEqual([2, 3]);
  });

  test('in UTC does not start a new date', () => {
    recordMinutes('2026-03-10T23:58:00Z', 5);
    expect(getMinutes('2026-03-10')).toBe(5);
  });
});

describe('daylight saving', () => {
  test('does not count the skipped hour', () => {
    recordMinutes('2026-03-08T01:58:00-05:00', 4);
    expect(getMinutes('2026-03-08')).toBe(4);
  });

  test('counts both passes through the repeated hour', () => {
    recordMinutes('2026-11-01T01:30:00-04:00', 5);
    recordMinutes('2026-11-01T01:30:00-05:00', 5);
    expect(getMinutes('2026-11-01')).toBe(10);
  });

  test('that skips midnight still splits the dates', () => {
    setTimeZone('America/Santiago');
    recordMinutes('2026-09-05T23:58:00-04:00', 5);
    expect([getMinutes('2026-09-05'), getMinutes('2026-09-06')]).toEqual([2, 3]);
  });

  test('keeps a streak across a 23-hour day', () => {
    recordMinutes('2026-03-07T23:30:00-05:00', 1);
    recordMinutes('2026-03-08T12:00:00-04:00', 1);
    recordMinutes('2026-03-09T00:10:00-04:00', 1);
    expect(getStreakDays('2026-03-09')).toBe(3);
  });

  test('leaves a week with seven dates', () => {
    const days = listWeekDates('2026-11-01').map((date) => date.slice(-2));
    expect(days).toEqual(['26', '27', '28', '29', '30', '31', '01']);
  });
});

describe('a change of time zone', () => {
  test('leaves recorded minutes on their date', () => {
    recordMinutes('2026-03-10T20:00:00-04:00', 10);
    setTimeZone('Asia/Tokyo');
    recordMinutes('2026-03-11T10:00:00+09:00', 3);
    expect([getMinutes('2026-03-10'), getMinutes('2026-03-11')]).toEqual([10, 3]);
  });

  test('to the west adds to the repeated date', () => {
    setTimeZone('Asia/Tokyo');
    recordMinutes('2026-03-10T22:00:00+09:00', 10);
    setTimeZone('America/Los_Angeles');
    recordMinutes('2026-03-10T22:00:00-07:00', 5);
    expect(getMinutes('2026-03-10')).toBe(15);
  });

  test('during playback neither adds nor loses time', () => {
    playAudio(60);
    setTimeZone('Pacific/Auckland');
    playAudio(60);
    expect([getMinutes('2026-03-10'), getMinutes('2026-03-11')]).toEqual([1, 1]);
  });
});

describe('the streak', () => {
  test('stands before the first minute of today, and ends after a whole inactive day', () => {
    recordMinutes('2026-03-09T12:00:00-04:00', 1);
    expect([getStreakDays('2026-03-10'), getStreakDays('2026-03-11')]).toEqual([1, 0]);
  });

  test('continues the server’s earlier streak', async () => {
    recordMinutes('2026-03-08T12:00:00-04:00', 1);
    recordMinutes('2026-03-09T12:00:00-04:00', 1);
    await receiveActivity({ since: '2026-03-09', earlierStreakDays: 40 });
    expect(getStreakDays('2026-03-10')).toBe(41);
  });
});

describe('the goal', () => {
  test('chosen offline is not replaced by the server’s older one', async () => {
    app.store.dispatch(setDailyGoal(null));
    await receiveActivity({ goal: { minutes: 30, updatedAt: '2026-03-01T00:00:00Z' } });
    expect(selectGoalMinutes(app.store.getState())).toBeNull();
  });

  test('follows a newer choice on another device', async () => {
    app.store.dispatch(setDailyGoal(10));
    await receiveActivity({ goal: { minutes: 30, updatedAt: '2026-03-11T00:00:00Z' } });
    expect(selectGoalMinutes(app.store.getState())).toBe(30);
  });
});
