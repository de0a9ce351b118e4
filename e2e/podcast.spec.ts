import type { HighlightPage } from '../apps/mobile/src/api/generated/schema';
import type { Account } from './support/account';
import { expect, test } from './support/fixtures';
import {
  EPISODE,
  expectPlaybackFrom,
  getButton,
  getPositionSec,
  getSeekBar,
  listSegments,
  longPress,
  openEpisode,
  openTranscript,
  scrollTranscript,
} from './support/playback';

async function listHighlights(account: Account) {
  return (await account.sendRequest<HighlightPage>('GET', '/highlights')).items;
}

test('acceptance check 3: a free transcript ends at 20% with the lock prompt', async ({
  page,
  signIn,
  createAccount,
}) => {
  const allLines = await listSegments(await createAccount({ tier: 'premium' }), 'transcript_line');
  const freeLineCount = Math.floor(allLines.length * 0.2);
  await signIn();
  await openEpisode(page);
  await openTranscript(page);

  await scrollTranscript(page, 10_000);

  await expect(page.getByText('That’s the first 20%')).toBeInViewport();
  await expect(page.getByText(allLines[freeLineCount - 1]?.text ?? '')).toBeVisible();
  for (const { text } of allLines.slice(freeLineCount)) {
    await expect(page.getByText(text)).toHaveCount(0);
  }
  await getButton(page, 'Unlock the transcript').click();
  await expect(page).toHaveURL(/\/paywall\?reason=transcript_locked/);
});

test('past the free transcript, audio plays on and a saved passage is a timestamp', async ({
  page,
  signIn,
}) => {
  const account = await signIn();
  await openEpisode(page, EPISODE.id, '?startSec=120&autoplay=1');
  await openTranscript(page);
  await expectPlaybackFrom(page, 120);
  await expect(page.getByText('That’s the first 20%')).toBeInViewport();

  await getButton(page, 'Save passage just heard').click();

  await expect.poll(() => listHighlights(account)).toMatchObject([{ text: '', segmentId: null }]);
  await expect(page).not.toHaveURL(/paywall/);
});

test('a key moment starts playback at its time', async ({ page, signIn }) => {
  const [, , moment] = await listSegments(await signIn(), 'key_moment');
  await openEpisode(page);
  await expect(page.getByTestId('key-moment')).toHaveCount(3);
  await page.getByTestId('key-moment').nth(2).click();
  await expectPlaybackFrom(page, moment?.startSec ?? NaN);
});

test('a long press saves a line, whose sheet replays it and takes a note', async ({
  page,
  signIn,
}) => {
  const account = await signIn();
  const [, line] = await listSegments(account, 'transcript_line');
  await openEpisode(page);
  await openTranscript(page);

  await longPress(page.getByText(line?.text ?? ''));
  const sheet = page.getByRole('dialog', { name: 'Highlight saved' });
  await getButton(sheet, 'Replay').click();
  await expect(getButton(sheet, 'Stop')).toBeVisible();
  await sheet.getByRole('textbox', { name: 'Your note' }).fill('For Thursday');
  await expect(getButton(sheet, 'Replay')).toBeVisible();
  await getButton(page, 'Dismiss').click({ position: { x: 20, y: 20 } });

  await expect
    .poll(() => listHighlights(account))
    .toMatchObject([{ segmentId: line?.id, text: line?.text, note: 'For Thursday' }]);
  expect(await getPositionSec(page)).toBe(0);
});

test('a transcript of 2,500 lines follows, yields to scrolling and searches', async ({
  page,
  signIn,
}) => {
  const lines = Array.from({ length: 2_500 }, (_, order) => ({
    id: `line-${order}`,
    kind: 'transcript_line',
    order,
    body: `Line ${order}. ${'Some more words. '.repeat(order % 9)}`,
    startSec: order * 4,
  }));
  await signIn({ tier: 'premium' });
  await page.route('**/segments', (route) =>
    route.fulfill({ json: { items: lines, lockedCounts: {}, lockStartSeconds: {} } }),
  );
  await page.route(
    ({ pathname }) => pathname === `/items/${EPISODE.id}`,
    async (route) =>
      route.fulfill({ json: { ...(await (await route.fetch()).json()), durationSec: 10_000 } }),
  );
  const activeLine = page.getByTestId('active-transcript-line');
  const returnButton = getButton(page, 'Back to current line');

  await openEpisode(page, EPISODE.id, '?segmentId=line-2000');
  await expect(activeLine).toContainText('Line 2000.');
  await expect(activeLine).toBeInViewport({ ratio: 1 });

  await getSeekBar(page).click();
  await expect(activeLine).toContainText(/Line 12\d\d\./);
  await expect(activeLine).toBeInViewport({ ratio: 1 });
  await expect(returnButton).toBeHidden();

  await expect(async () => {
    await scrollTranscript(page, 2_000);
    await expect(returnButton).toBeVisible({ timeout: 500 });
  }).toPass();
  await expect(activeLine).not.toBeInViewport();
  await returnButton.click();
  await expect(activeLine).toBeInViewport({ ratio: 1 });

  await getButton(page, 'Search transcript').click();
  await page.getByRole('textbox', { name: 'Find in transcript' }).fill('line 2499');
  await expect(page.getByText('1 of 1')).toBeVisible();
  await expect(page.getByText('Line 2499', { exact: true })).toBeInViewport();
});
