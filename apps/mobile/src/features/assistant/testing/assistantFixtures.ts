import { buildCard } from '@/testing/factories';

export const EPISODE = buildCard({ id: 'episode', title: 'What is in your control?' });
export const BOOK = buildCard({ id: 'book', type: 'book', title: 'Meditations' });
export const ARTICLE = buildCard({ id: 'article', type: 'wiki', title: 'Stoicism' });

export function buildQuota(overrides = {}) {
  return {
    questionsRemaining: 5,
    roadmapsRemaining: 1,
    questionLimit: 5,
    roadmapLimit: 1,
    resetsAt: '2099-01-02T00:00:00Z',
    ...overrides,
  };
}

export function buildPosition(overrides = {}) {
  return {
    segmentId: null,
    segmentKind: null,
    startSec: null,
    chapterNumber: null,
    sectionTitle: null,
    ...overrides,
  };
}

export function buildMessage(overrides = {}) {
  return {
    id: 'message',
    role: 'assistant',
    text: '',
    itemIds: [],
    claims: [],
    citations: [],
    canShorten: false,
    canDeepen: false,
    aspects: [],
    note: null,
    suggestions: [],
    roadmap: null,
    roadmapTitle: null,
    ...overrides,
  };
}

export function buildAnswer(overrides = {}) {
  return buildMessage({
    itemIds: [EPISODE.id, BOOK.id, ARTICLE.id],
    claims: [
      { text: 'Some things are up to us.', citationNumbers: [1], startsParagraph: false },
      { text: 'Marcus rehearsed each morning.', citationNumbers: [2], startsParagraph: false },
    ],
    citations: [
      { number: 1, itemId: EPISODE.id, ...buildPosition({ segmentId: 'line', startSec: 95 }) },
      { number: 2, itemId: BOOK.id, ...buildPosition({ segmentId: 'chapter', chapterNumber: 2 }) },
    ],
    canShorten: true,
    canDeepen: true,
    aspects: ['The four virtues'],
    ...overrides,
  });
}

export function buildRoadmap(overrides = {}) {
  const cards = [ARTICLE, EPISODE, BOOK];
  const steps = ['Meet the Stoics', 'Sort what you control', 'Practise daily'].map(
    (title, index) => ({
      step: index + 1,
      title,
      itemIds: [cards[index].id],
      durationSec: 1500,
      completed: false,
    }),
  );
  return { id: 'roadmap', title: 'Stoicism from scratch', steps, cards, ...overrides };
}
