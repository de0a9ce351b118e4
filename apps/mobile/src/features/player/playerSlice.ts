import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';

import type { ApiFailure } from '@/api/failure';
import type { Card } from '@/api/generated/schema';
import { cardShape } from '@/api/shapes';

import type { Track } from './tracks';

export const MAX_QUEUE_LENGTH = 200;

/** In 'idle', 'loading' and 'failed' the AudioPlayer holds no source. */
export type PlayerStatus = 'idle' | 'loading' | 'buffering' | 'playing' | 'paused' | 'failed';

export type SleepTimer =
  { kind: 'duration'; durationSec: number; remainingSec: number } | { kind: 'endOfTrack' };

export interface Replay {
  startSec: number;
  endSec: number;
  /** What the replay interrupted, and returns to. */
  previousTrack: Track | null;
  wasPlaying: boolean;
}

interface PlayerState {
  track: Track | null;
  /** The items that follow `track`. */
  queue: Card[];
  ratesByItemId: Record<string, number>;
  status: PlayerStatus;
  positionSec: number;
  failure: ApiFailure | null;
  sleepTimer: SleepTimer | null;
  /** Set while a highlighted passage plays, which leaves the saved position unchanged. */
  replay: Replay | null;
  /** Identifies the latest load, so that an earlier one's response is discarded. */
  loadId: string | null;
  sourceExpiresAt: string | null;
  /** The position at which the media URL was last renewed after a failure. */
  renewedAtSec: number | null;
}

export const playerSchema = v.object({
  track: v.nullable(
    v.object({
      card: cardShape,
      chapter: v.nullable(
        v.object({ id: v.string(), title: v.string(), index: v.number(), count: v.number() }),
      ),
      durationSec: v.number(),
    }),
  ),
  queue: v.array(cardShape),
  ratesByItemId: v.record(v.string(), v.number()),
});

const initialState: PlayerState = {
  track: null,
  queue: [],
  ratesByItemId: {},
  status: 'idle',
  positionSec: 0,
  failure: null,
  sleepTimer: null,
  replay: null,
  loadId: null,
  sourceExpiresAt: null,
  renewedAtSec: null,
};

type LoadRequest = Pick<PlayerState, 'positionSec' | 'replay' | 'renewedAtSec'> & { track: Track };

function removeFromQueue(state: PlayerState, itemId: string | undefined): void {
  const index = state.queue.findIndex(({ id }) => id === itemId);
  if (index >= 0) state.queue.splice(index, 1);
}

export const playerSlice = createSlice({
  name: 'player',
  initialState,
  reducers: {
    loadStarted: {
      prepare: (request: LoadRequest) => ({ payload: { ...request, loadId: nanoid() } }),
      reducer(state, { payload }: PayloadAction<LoadRequest & { loadId: string }>) {
        Object.assign(state, payload, { status: 'loading', failure: null });
        if (!payload.replay) removeFromQueue(state, payload.track.card.id);
      },
    },
    sourceResolved(
      state,
      action: PayloadAction<{ track: Track; positionSec: number; sourceExpiresAt: string | null }>,
    ) {
      Object.assign(state, action.payload, { status: 'buffering' });
    },
    playbackFailed(state, action: PayloadAction<ApiFailure>) {
      state.status = 'failed';
      state.failure = action.payload;
    },
    /** Shows `payload` in the player without loading it. Null closes the player. */
    trackUnloaded(state, { payload: track }: PayloadAction<Track | null>) {
      Object.assign(state, { track, status: 'idle', failure: null, replay: null, loadId: null });
      removeFromQueue(state, track?.card.id);
      if (!track) state.sleepTimer = null;
    },
    statusChanged(state, action: PayloadAction<PlayerStatus>) {
      state.status = action.payload;
    },
    positionChanged(state, action: PayloadAction<number>) {
      state.positionSec = action.payload;
    },
    durationMeasured(state, action: PayloadAction<number>) {
      if (state.track) state.track.durationSec = action.payload;
    },
    replayAbandoned(state) {
      state.replay = null;
    },
    /** `elapsedSec` is clock time spent listening. It excludes seeks, pauses and buffering. */
    audioPlayed(state, action: PayloadAction<{ card: Card; elapsedSec: number }>) {
      if (state.sleepTimer?.kind === 'duration') {
        state.sleepTimer.remainingSec -= action.payload.elapsedSec;
      }
    },
    sleepTimerChanged(state, action: PayloadAction<SleepTimer | null>) {
      state.sleepTimer = action.payload;
    },
    rateChanged(state, action: PayloadAction<{ itemId: string; rate: number }>) {
      state.ratesByItemId[action.payload.itemId] = action.payload.rate;
    },
    itemFinished(state, action: PayloadAction<string>) {
      delete state.ratesByItemId[action.payload];
    },
    queueChanged(state, action: PayloadAction<Card[]>) {
      const cardsById = new Map(action.payload.map((card) => [card.id, card]));
      state.queue = [...cardsById.values()].slice(0, MAX_QUEUE_LENGTH);
    },
    itemDequeued(state, action: PayloadAction<string>) {
      removeFromQueue(state, action.payload);
    },
  },
});

export const {
  audioPlayed,
  durationMeasured,
  itemDequeued,
  itemFinished,
  loadStarted,
  playbackFailed,
  positionChanged,
  queueChanged,
  rateChanged,
  replayAbandoned,
  sleepTimerChanged,
  sourceResolved,
  statusChanged,
  trackUnloaded,
} = playerSlice.actions;
