import { expect, test } from './support/fixtures';
import { expectPlaybackFrom, getButton, getSeekBar, longPress } from './support/playback';
import {
  BOOK,
  expectCompletion,
  getChapterButton,
  getHeading,
  openContent,
  scrollTextTo,
} from './support/reading';

const SENTENCE = 'From his grandfather he learned to keep his temper.';

test('a free reader reads two chapters, and only a tap opens the Paywall', async ({
  page,
  signIn,
}) => {
  await signIn();
  await openContent(page, BOOK);
  await getButton(page, 'Start').click();
  await getButton(page, 'Next chapter').click();
  await expect(getHeading(page, 'The morning rehearsal')).toBeVisible();

  await scrollTextTo(page, getButton(page, 'Unlock all chapters'));
  await expect(page).not.toHaveURL(/paywall/);

  await getButton(page, 'Back').click();
  await expect(getChapterButton(page, 1)).toHaveAccessibleName(/Finished/);
  await expect(getChapterButton(page, 2)).toHaveAccessibleName(/Finished/);
  await getChapterButton(page, 3).click();
  await expect(page).toHaveURL(/paywall\?reason=chapter_locked/);
});

test('a highlight and the text size survive an offline restart', async ({
  page,
  signIn,
  device,
}) => {
  const account = await signIn();
  await openContent(page, BOOK);
  await getChapterButton(page, 1).click();
  await longPress(page.getByText(SENTENCE));
  await getButton(page.getByRole('dialog'), 'Close').click();
  await getButton(page, 'Text size').click();
  await getButton(page, 'Larger text').click();
  await expect
    .poll(() => account.sendRequest('GET', '/highlights'))
    .toMatchObject({ items: [{ text: SENTENCE, chapterOrder: 0 }] });

  await device.setAirplaneMode(true);
  await device.restart(`/item/${BOOK.id}`);
  await getChapterButton(page, 1).click();
  await expect(page.getByTestId('highlighted-text')).toHaveText(SENTENCE);
  await expect(page.getByTestId('highlighted-text')).toHaveCSS('font-size', '19px');
});

test('finishing the last chapter completes the book', async ({ page, signIn }) => {
  const account = await signIn({ tier: 'premium' });
  await openContent(page, BOOK);
  await getChapterButton(page, 5).click();
  await getButton(page, 'Finish').click();

  await expect(getChapterButton(page, 5)).toHaveAccessibleName(/Finished/);
  await expectCompletion(account, BOOK.id);
});

test('Listen plays one chapter after another', async ({ page, signIn }) => {
  await signIn();
  await openContent(page, BOOK);
  await page.getByRole('tab', { name: 'Listen' }).click();
  await expect(page.getByText('Chapter 1 of 5')).toBeVisible();

  const { width = 0 } = (await getSeekBar(page).boundingBox()) ?? {};
  await getSeekBar(page).click({ position: { x: width * 0.95, y: 22 } });

  await expect(page.getByText('Chapter 2 of 5')).toBeVisible();
  await expect(getChapterButton(page, 1)).toHaveAccessibleName(/Finished/);
});

test('a downloaded narration plays offline', async ({ page, signIn, device }) => {
  await signIn({ tier: 'premium' });
  await openContent(page, BOOK);
  await page.getByRole('tab', { name: 'Listen' }).click();
  await getButton(page, 'Download').click();
  await expect(getButton(page, 'Downloaded')).toBeVisible();

  await device.setAirplaneMode(true);
  await getChapterButton(page, 4).click();
  await expect(page.getByText('Chapter 4 of 5')).toBeVisible();
  await expectPlaybackFrom(page, 0);
});
