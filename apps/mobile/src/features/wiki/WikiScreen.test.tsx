import { fireEvent, screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { router, useLocalSearchParams } from 'expo-router';

import { selectHighlights, selectIsActive } from '@/features/sync/selectors';
import { pressButton, renderScreen, scrollText } from '@/testing/contentScreens';
import { buildCard } from '@/testing/factories';
import { scrollToIndex } from '@/testing/flashListMock';
import { buildSegment, buildSegmentList, episode } from '@/testing/playerFixtures';
import { createTestStore } from '@/testing/testStore';

import { WikiScreen } from './WikiScreen';

jest.mock('@shopify/flash-list', () => require('@/testing/flashListMock'));
jest.mock('expo-router', () => require('@/testing/expoRouterMock'));
jest.mock('expo-linking', () => ({ openURL: jest.fn(() => Promise.resolve()) }));

const item = buildCard({
  id: 'article',
  type: 'wiki',
  licenseName: 'CC BY-SA 4.0',
  licenseUrl: 'https://example.com/licence',
});

let app;

const serveRelatedItems = (...response) =>
  app.server.onGet('/items/article/related').reply(...response);

function renderArticle(introduction = 'Introduction.') {
  const segmentList = buildSegmentList([
    buildSegment('section', 0, { level: 1, body: introduction }),
    buildSegment('section', 1, { level: 2, title: 'Origins' }),
    buildSegment('section', 2, { level: 3, title: 'Legacy' }),
  ]);
  return renderScreen(<WikiScreen content={{ item, segmentList }} />, app);
}

beforeEach(() => {
  app = createTestStore();
  serveRelatedItems(200, { items: [episode] });
});

test.each([
  ['a web link', '[text](https://example.com/a)', openURL, 'https://example.com/a'],
  ['an item link', '[text](tangent://item/walden)', router.push, { params: { id: 'walden' } }],
])('%s opens', async (_name, markdown, open, expectedTarget) => {
  await renderArticle(markdown);
  fireEvent.press(screen.getByRole('link', { name: 'text' }));
  expect(open.mock.calls).toMatchObject([[expectedTarget]]);
});

test.each(['javascript:void(0)', 'tel:123', 'file:///a', '/paywall', 'tangent://item/../admin'])(
  'a link to %s is plain text',
  async (url) => {
    await renderArticle(`[text](${url})`);
    expect(screen.getByText(/text/)).toBeOnTheScreen();
    expect(screen.queryByRole('link', { name: /text/ })).toBeNull();
  },
);

test.each([
  ['HTML', '<b>bold</b>', '<b>bold</b>'],
  ['a formula', 'f(c) = a \\* b', 'f(c) = a * b'],
  ['a numbered list', '3. Three\n4. Four', '4.'],
  ['a table', '| Piece | Value |\n| --- | --- |\n| Rook | |', 'Rook'],
  ['code with a blank line', '```\nfirst()\n\nsecond()\n```', 'first()\n\nsecond()'],
  ['a wrapped line', 'One\ntwo', 'One two'],
  ['a hard break in a link', '[One\\\ntwo](https://example.com)', 'two'],
  ['an empty link', 'Text[](https://example.com)', 'Text'],
  ['text beside an image', '![alt](https://example.com/a.png) Caption', 'Caption'],
])('renders %s', async (_name, markdown, expectedText) => {
  await renderArticle(markdown);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('the contents list scrolls to a heading', async () => {
  await renderArticle();
  await pressButton('Contents');
  await pressButton('Legacy');
  expect(scrollToIndex.mock.lastCall[0].index).toBe(3);
});

test('a segmentId opens at that section', async () => {
  useLocalSearchParams.mockReturnValue({ segmentId: 'section-1' });
  await renderArticle();
  expect(scrollToIndex.mock.lastCall[0].index).toBe(1);
});

test.each([
  [260, false],
  [290, true],
])('scrolling %d of 300 points completes the article: %s', async (offset, expectedIsCompleted) => {
  const { unmount } = await renderArticle();
  scrollText(offset);
  unmount();
  expect(selectIsActive(app.store.getState(), item.id, 'complete')).toBe(expectedIsCompleted);
});

test('a highlight holds the text without its Markdown', async () => {
  await renderArticle('A **bold** [claim](https://example.com).');
  fireEvent(screen.getByText('bold'), 'longPress', {});
  expect(selectHighlights(app.store.getState())).toMatchObject([
    { text: 'A bold claim.', segmentId: 'section-0' },
  ]);
});

test('the licence is linked', async () => {
  await renderArticle();
  fireEvent.press(screen.getByRole('link', { name: 'Licence: CC BY-SA 4.0' }));
  expect(openURL).toHaveBeenCalledWith(item.licenseUrl);
});

test('the Connected rail can be retried', async () => {
  serveRelatedItems(502);
  await renderArticle();
  serveRelatedItems(200, { items: [episode] });
  await pressButton('Retry');
  expect(await screen.findByRole('button', { name: /^Episode, Podcast/ })).toBeOnTheScreen();
});
