import { combineSlices } from '@reduxjs/toolkit';

import { baseApi } from '@/api/baseApi';
import { offlineCacheSlice } from '@/api/offlineCacheSlice';
import { activitySlice } from '@/features/activity/activitySlice';
import { assistantSlice } from '@/features/assistant/assistantSlice';
import { billingSlice } from '@/features/billing/billingSlice';
import { connectivitySlice } from '@/features/connectivity/connectivitySlice';
import { downloadsSlice } from '@/features/downloads/downloadsSlice';
import { feedSlice } from '@/features/feed/feedSlice';
import { highlightSheetSlice } from '@/features/highlights/highlightSheetSlice';
import { playerSlice } from '@/features/player/playerSlice';
import { readingSlice } from '@/features/reading/readingSlice';
import { reviewSlice } from '@/features/review/reviewSlice';
import { searchSlice } from '@/features/search/searchSlice';
import { revocationSlice } from '@/features/session/revocationSlice';
import { sessionSlice } from '@/features/session/sessionSlice';
import { settingsSlice } from '@/features/settings/settingsSlice';
import { clockSlice } from '@/features/sync/clockSlice';
import { outboxSlice } from '@/features/sync/outboxSlice';
import { replicaSlice } from '@/features/sync/replicaSlice';

export const rootReducer = combineSlices(
  assistantSlice,
  baseApi,
  activitySlice,
  billingSlice,
  clockSlice,
  connectivitySlice,
  downloadsSlice,
  feedSlice,
  highlightSheetSlice,
  offlineCacheSlice,
  outboxSlice,
  playerSlice,
  readingSlice,
  replicaSlice,
  searchSlice,
  reviewSlice,
  revocationSlice,
  sessionSlice,
  settingsSlice,
);
