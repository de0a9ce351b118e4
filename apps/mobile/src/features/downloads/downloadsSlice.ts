import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';

import type { Card, DownloadValidation } from '@/api/generated/schema';
import { cardShape } from '@/api/shapes';
import { userReceived } from '@/features/session/sessionSlice';

const VALIDATION_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;

const downloadSchema = v.object({
  card: cardShape,
  state: v.picklist(['queued', 'downloading', 'done', 'failed', 'expired']),
  /** Why the state is 'failed' or 'expired'. */
  reason: v.nullable(
    v.picklist([
      'storage',
      'network',
      'incomplete',
      'not_audio',
      'server',
      'premium_ended',
      'not_validated',
      'withdrawn',
    ]),
  ),
  /** The directory, relative to the documents directory. Each attempt has its own. */
  localPath: v.string(),
  /** The size of the audio, or 0 while unknown. */
  bytes: v.number(),
  audioPathsByMediaId: v.record(v.string(), v.string()),
  coverPath: v.nullable(v.string()),
  queuedAt: v.string(),
  validatedAt: v.nullable(v.string()),
});

export const downloadsSchema = v.object({
  byItemId: v.record(v.string(), downloadSchema),
  /** Off by default, so that only turning it on prompts for notification permission. */
  isAlertEnabled: v.boolean(),
  /** Whether the last paid entitlement was set to renew. */
  isRenewalExpected: v.boolean(),
});

export type Download = v.InferOutput<typeof downloadSchema>;
export type DownloadReason = NonNullable<Download['reason']>;
export type DownloadedFiles = Pick<
  Download,
  'bytes' | 'audioPathsByMediaId' | 'coverPath' | 'validatedAt'
>;

export interface DownloadProgress {
  receivedBytes: number;
  /** 0 while unknown. */
  totalBytes: number;
}

type DownloadsState = v.InferOutput<typeof downloadsSchema> & { progress: DownloadProgress };

/** Actions name an attempt by `localPath`, so one that arrives after a cancel or retry is ignored. */
type AttemptAction<Fields = object> = PayloadAction<{ localPath: string } & Fields>;

const NO_PROGRESS = { receivedBytes: 0, totalBytes: 0 };
const initialState: DownloadsState = {
  byItemId: {},
  isAlertEnabled: false,
  isRenewalExpected: false,
  progress: NO_PROGRESS,
};

function updateAttempt(state: DownloadsState, localPath: string, fields: Partial<Download>): void {
  const download = Object.values(state.byItemId).find((entry) => entry.localPath === localPath);
  if (download) Object.assign(download, fields);
}

export const downloadsSlice = createSlice({
  name: 'downloads',
  initialState,
  reducers: {
    downloadAlertChanged(state, { payload: isEnabled }: PayloadAction<boolean>) {
      state.isAlertEnabled = isEnabled;
    },
    downloadQueued(state, { payload }: AttemptAction<{ card: Card; queuedAt: string }>) {
      state.byItemId[payload.card.id] = {
        ...payload,
        state: 'queued',
        reason: null,
        bytes: 0,
        audioPathsByMediaId: {},
        coverPath: null,
        validatedAt: null,
      };
    },
    downloadStarted(state, { payload }: AttemptAction) {
      updateAttempt(state, payload.localPath, { state: 'downloading' });
      state.progress = NO_PROGRESS;
    },
    downloadProgressed(state, { payload }: PayloadAction<DownloadProgress>) {
      state.progress = payload;
    },
    downloadCompleted(state, { payload }: AttemptAction<DownloadedFiles>) {
      updateAttempt(state, payload.localPath, { ...payload, state: 'done' });
    },
    downloadFailed(state, { payload }: AttemptAction<{ reason: DownloadReason; bytes: number }>) {
      updateAttempt(state, payload.localPath, { ...payload, state: 'failed' });
    },
    downloadsRemoved(state, { payload: itemIds }: PayloadAction<string[]>) {
      for (const itemId of itemIds) delete state.byItemId[itemId];
    },
    overdueDownloadsExpired(state, { payload: currentTime }: PayloadAction<string>) {
      const cutoff = Date.parse(currentTime) - VALIDATION_LIFETIME_MS;
      for (const download of Object.values(state.byItemId)) {
        if (download.validatedAt && download.state === 'done') {
          const isOverdue = Date.parse(download.validatedAt) <= cutoff;
          if (isOverdue) Object.assign(download, { state: 'expired', reason: 'not_validated' });
        }
      }
    },
    /** 'premium_ended' is not stored: selectors derive it from the tier, which can come back. */
    downloadsValidated(
      state,
      { payload }: PayloadAction<DownloadValidation & { localPaths: string[] }>,
    ) {
      const reportedPaths = new Set(payload.localPaths);
      for (const download of Object.values(state.byItemId)) {
        const reason = payload.expiryReasons[download.card.id];
        if (!reportedPaths.has(download.localPath) || reason === 'premium_ended') continue;
        if (reason) Object.assign(download, { state: 'expired', reason });
        else if (download.state === 'done') download.validatedAt = payload.validatedAt;
      }
    },
  },
  extraReducers: (builder) => {
    builder.addCase(userReceived, (state, { payload: { entitlement } }) => {
      if (entitlement.tier !== 'free') state.isRenewalExpected = entitlement.willRenew === true;
    });
  },
});

export const {
  downloadAlertChanged,
  downloadQueued,
  downloadStarted,
  downloadProgressed,
  downloadCompleted,
  downloadFailed,
  downloadsRemoved,
  overdueDownloadsExpired,
  downloadsValidated,
} = downloadsSlice.actions;
