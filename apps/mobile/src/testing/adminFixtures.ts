import { buildCard, buildUser } from './factories';
import { createTestStore } from './testStore';

export function createEditorStore(options = {}) {
  return createTestStore({ user: buildUser({ role: 'editor' }), ...options });
}

export function buildImport(overrides = {}) {
  return {
    id: 'job-1',
    status: 'queued',
    type: 'podcast',
    title: 'Shoreline',
    coverUrl: null,
    url: 'https://example.com/feed.xml',
    stepLabel: null,
    stepNumber: 0,
    stepCount: 4,
    progress: 0,
    failureReason: null,
    itemId: null,
    isDuplicate: false,
    ...overrides,
  };
}

export function buildAdminSegment(overrides = {}) {
  return {
    id: 'segment-1',
    kind: 'takeaway',
    order: 0,
    title: null,
    body: 'Trust your own thought.',
    startSec: null,
    speaker: null,
    chapterOrder: null,
    durationSec: null,
    premium: false,
    locked: false,
    ...overrides,
  };
}

/** Serves as a list row and as a whole item. */
export function buildAdminItem(overrides = {}) {
  return buildCard({
    type: 'book',
    title: 'Self-Reliance',
    available: false,
    status: 'review',
    summary: 'Borrowed opinions cost more than they save.',
    featured: false,
    publishedAt: null,
    segments: [buildAdminSegment()],
    segmentCount: 1,
    transcriptLineCount: 0,
    notes: [],
    editedParts: [],
    canGenerate: true,
    canNarrate: true,
    jobs: [],
    ...overrides,
  });
}
