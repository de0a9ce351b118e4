export function buildUser(overrides = {}) {
  return {
    id: 'user-1',
    email: 'learner@example.com',
    displayName: 'Learner',
    role: 'learner',
    interests: ['history', 'science', 'philosophy'],
    entitlement: { tier: 'free', expiresAt: null },
    quota: { questionsRemaining: 5, roadmapsRemaining: 1, resetsAt: '2030-01-02T00:00:00Z' },
    earlyAccessFeatures: [],
    premiumEarlyAccessFeatures: ['daily_review'],
    ...overrides,
  };
}

export function buildPremiumUser(overrides = {}) {
  return buildUser({
    entitlement: { tier: 'premium', expiresAt: '2099-01-01T00:00:00Z' },
    ...overrides,
  });
}

export function buildCard(overrides = {}) {
  return {
    id: 'item-1',
    type: 'podcast',
    title: 'How habits form',
    teaserText: 'A cue, a routine and a reward.',
    topics: ['science'],
    creator: null,
    durationSec: 240,
    readMinutes: null,
    coverUrl: null,
    available: true,
    ...overrides,
  };
}

export function buildErrorBody(code, message = 'The request failed.') {
  return { error: { code, message } };
}

export function buildHighlight(overrides = {}) {
  return {
    id: 'highlight-1',
    itemId: 'item-1',
    segmentId: null,
    startSec: null,
    chapterOrder: null,
    text: 'A habit starts with a cue.',
    note: null,
    deleted: false,
    createdAt: '2025-01-01T00:00:00Z',
    updatedAt: '2025-01-01T00:00:00Z',
    ...overrides,
  };
}

export function buildChanges(overrides = {}) {
  return { interactions: [], highlights: [], items: [], cursor: '1', hasMore: false, ...overrides };
}
