import { MarkdownIt } from 'react-native-markdown-display';

import { buildCard, buildHighlight } from '@/testing/factories';
import { setTimeZone } from '@/testing/timeZone';

import { buildHighlightsMarkdown } from './highlightsMarkdown';

jest.mock('expo-constants', () => ({
  __esModule: true,
  ...jest.requireActual('expo-constants'),
  default: { executionEnvironment: 'bare', expoConfig: { scheme: 'tangent' } },
}));

const episode = buildCard({ creator: 'The Show' });
const book = buildCard({ id: 'book', type: 'book', title: 'Walden' });

beforeEach(() => {
  setTimeZone('UTC');
  jest.useFakeTimers({ now: new Date('2026-03-10T12:00:00Z') });
});

afterEach(() => jest.useRealTimers());

function buildMarkdown(highlights, cards = [episode, book]) {
  const cardsById = Object.fromEntries(cards.map((card) => [card.id, card]));
  return buildHighlightsMarkdown(highlights.map(buildHighlight), cardsById);
}

test('highlights are grouped by item in its order, with notes and links', () => {
  const markdown = buildMarkdown([
    { text: 'Later.', startSec: 472, note: 'Try this.' },
    { text: 'Simplify.', itemId: 'book', chapterOrder: 1, segmentId: 'chapter-2' },
    { text: '', startSec: 0 },
  ]);
  expect(markdown.split('\n\n')).toEqual([
    '# Tangent highlights',
    '3 highlights, exported Mar 10, 2026',
    '## [How habits form](tangent://item/item-1)',
    'Podcast · The Show',
    '> The moment at 0:00',
    '[0:00](tangent://item/item-1?startSec=0) · Saved Jan 1, 2025',
    '> Later.',
    '**Note:** Try this.',
    '[7:52](tangent://item/item-1?startSec=472) · Saved Jan 1, 2025',
    '## [Walden](tangent://item/book)',
    'Book lens',
    '> Simplify.',
    '[Chapter 2](tangent://item/book?segmentId=chapter-2) · Saved Jan 1, 2025\n',
  ]);
});

test('a withdrawn item keeps its highlights and has no links', () => {
  const markdown = buildMarkdown([{ text: 'Kept.' }], [{ ...episode, available: false }]);
  expect(markdown).toContain('> Kept.');
  expect(markdown).not.toContain('tangent://');
});

test.each([
  '# Heading',
  '- item',
  '1. item',
  '---',
  '===',
  '    code',
  '```',
  '> quote',
  '<img src=x>',
  '![a](b) *c* _d_ &amp; \\',
])('%j stays text in a quote and in a note', (line) => {
  const text = `First\n${line}\n\n${line}`;
  const tokens = MarkdownIt({ html: true }).parse(buildMarkdown([{ text, note: text }]), {});
  const contents = tokens
    .flatMap(({ children }) => children ?? [])
    .filter(({ type }) => type === 'text');
  expect(contents.filter(({ content }) => content === line.trim())).toHaveLength(4);
});
