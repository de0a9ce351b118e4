import { offlineCacheSchema, offlineCacheSlice } from '@/api/offlineCacheSlice';
import { activitySchema, activitySlice } from '@/features/activity/activitySlice';
import { assistantSchema, assistantSlice } from '@/features/assistant/assistantSlice';
import { billingSchema, billingSlice } from '@/features/billing/billingSlice';
import { downloadsSchema, downloadsSlice } from '@/features/downloads/downloadsSlice';
import {
  highlightSheetSchema,
  highlightSheetSlice,
} from '@/features/highlights/highlightSheetSlice';
import { playerSchema, playerSlice } from '@/features/player/playerSlice';
import { readingSchema, readingSlice } from '@/features/reading/readingSlice';
import { reviewSchema, reviewSlice } from '@/features/review/reviewSlice';
import { searchSchema, searchSlice } from '@/features/search/searchSlice';
import { revocationSchema, revocationSlice } from '@/features/session/revocationSlice';
import { sessionSchema, sessionSlice } from '@/features/session/sessionSlice';
import { settingsSchema, settingsSlice } from '@/features/settings/settingsSlice';
import { clockSchema, clockSlice } from '@/features/sync/clockSlice';
import { outboxSchema, outboxSlice } from '@/features/sync/outboxSlice';
import { replicaSchema, replicaSlice } from '@/features/sync/replicaSlice';

import type { PersistedSlice } from './persistence/persistor';

/** Slices that survive a restart, in write order. */
export const PERSISTED_SLICES: PersistedSlice[] = [
  { slice: outboxSlice, schema: outboxSchema, version: 1, scope: 'user' },
  { slice: sessionSlice, schema: sessionSchema, version: 1, scope: 'device' },
  { slice: revocationSlice, schema: revocationSchema, version: 1, scope: 'device' },
  { slice: clockSlice, schema: clockSchema, version: 1, scope: 'device' },
  { slice: settingsSlice, schema: settingsSchema, version: 1, scope: 'user' },
  { slice: billingSlice, schema: billingSchema, version: 1, scope: 'user' },
  { slice: downloadsSlice, schema: downloadsSchema, version: 1, scope: 'user' },
  { slice: playerSlice, schema: playerSchema, version: 1, scope: 'user' },
  { slice: readingSlice, schema: readingSchema, version: 1, scope: 'user' },
  { slice: highlightSheetSlice, schema: highlightSheetSchema, version: 1, scope: 'user' },
  { slice: assistantSlice, schema: assistantSchema, version: 1, scope: 'user' },
  { slice: searchSlice, schema: searchSchema, version: 1, scope: 'user' },
  { slice: activitySlice, schema: activitySchema, version: 1, scope: 'user' },
  { slice: reviewSlice, schema: reviewSchema, version: 1, scope: 'user' },
  { slice: replicaSlice, schema: replicaSchema, version: 1, scope: 'user' },
  { slice: offlineCacheSlice, schema: offlineCacheSchema, version: 1, scope: 'user' },
];
