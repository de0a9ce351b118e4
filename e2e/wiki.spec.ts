import { expect, test } from './support/fixtures';
import { getButton, listSegments } from './support/playback';
import {
  ARTICLE,
  BOOK,
  expectCompletion,
  getHeading,
  openContent,
  replaceSections,
  scrollTextTo,
} from './support/reading';

const PARAGRAPH = 'A sentence that fills the section with text. '.repeat(12);
const LONG_ARTICLE = Array.from({ length: 200 }, (_, index): [string, string] => [
  `Section ${index}`,
  `${PARAGRAPH}\n\n${PARAGRAPH}`,
]);

test('reading to the end completes the article and leads to connected items', async ({
  page,
  signIn,
}) => {
  const account = await signIn();
  await openContent(page, ARTICLE);
  await scrollTextTo(page, getButton(page, 'Ask about this'));
  await expectCompletion(account, ARTICLE.id);

  await page.getByTestId('connected-rail').getByRole('button', { name: BOOK.title }).click();
  await expect(getHeading(page, BOOK.title)).toBeVisible();
});

test('a link opens another item', async ({ page, signIn }) => {
  const account = await signIn();
  const sections = await listSegments(account, 'section', ARTICLE.id);
  await page.goto(`/item/${ARTICLE.id}?segmentId=${sections[4]?.id}`);
  await expect(getHeading(page, 'The Roman Stoics')).toBeInViewport();

  await page.getByRole('link', { name: BOOK.title }).click();
  await expect(getHeading(page, BOOK.title)).toBeVisible();
});

test('the contents list puts a section below the header', async ({ page, signIn }) => {
  await signIn();
  await openContent(page, ARTICLE);
  await getButton(page, 'Contents').click();
  await getButton(page, 'The four virtues').click();

  const getHeadingY = async () => (await getHeading(page, 'The four virtues').boundingBox())?.y;
  await expect.poll(getHeadingY).toBeLessThan(100);
  expect(await getHeadingY()).toBeGreaterThan(56);
});

test('a long article renders only nearby sections and resumes', async ({
  page,
  signIn,
  device,
}) => {
  const account = await signIn();
  await replaceSections(page, LONG_ARTICLE);
  await openContent(page, ARTICLE);
  await getButton(page, 'Contents').click();
  await getButton(page, 'Section 120').click();
  await expect(getHeading(page, 'Section 120')).toBeInViewport();
  expect(await page.getByRole('heading', { name: /^Section/ }).count()).toBeLessThan(10);

  await expect
    .poll(() => account.sendRequest('GET', '/library/changes'))
    .toMatchObject({ interactions: [{ progress: expect.closeTo(0.6, 1) }] });
  await device.restart(`/item/${ARTICLE.id}`);
  await expect(getHeading(page, 'Section 120')).toBeInViewport();
});
