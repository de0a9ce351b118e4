import { expect, test } from '../support/fixtures';
import { getButton, listSegments, longPress } from '../support/playback';
import {
  BOOK,
  getChapterButton,
  getHeading,
  openContent,
  scrollText,
  scrollTextTo,
} from '../support/reading';

test('free lens and reader', async ({ page, signIn, capture }) => {
  await signIn();
  await openContent(page, BOOK);
  await capture('book');

  await getButton(page, 'Start').click();
  await longPress(page.getByText('From his grandfather'));
  await capture('chapter-highlight-sheet');
  await getButton(page.getByRole('dialog'), 'Close').click();
  await capture('chapter');

  await scrollTextTo(page, getButton(page, 'Next chapter'));
  await capture('chapter-end');

  await getButton(page, 'Next chapter').click();
  await expect(getHeading(page, 'The morning rehearsal')).toBeVisible();
  await getButton(page, 'Chapters').click();
  await capture('chapter-contents');
  await getButton(page.getByRole('dialog'), 'Close').click();

  await getButton(page, 'Text size').click();
  await getButton(page, 'Larger text').click({ clickCount: 2 });
  await capture('chapter-text-size');
  await getButton(page.getByRole('dialog'), 'Close').click();

  await scrollText(page, 200);
  await getButton(page, 'Back').click();
  await getButton(page, 'Unlock 3 more takeaways').scrollIntoViewIfNeeded();
  await capture('book-progress');

  await getButton(page, 'Continue').click();
  await scrollTextTo(page, getButton(page, 'Unlock all chapters'));
  await capture('chapter-end-locked');
});

test('locked chapter', async ({ page, signIn, capture }) => {
  const account = await signIn();
  const chapters = await listSegments(account, 'chapter', BOOK.id);
  await page.goto(`/item/${BOOK.id}?segmentId=${chapters[2]?.id}`);
  await expect(page.getByText('This chapter is in Premium')).toBeVisible();
  await capture('chapter-locked');
});

test('narration', async ({ page, signIn, capture, device }) => {
  await signIn({ tier: 'premium' });
  await openContent(page, BOOK);
  await page.getByRole('tab', { name: 'Listen' }).click();
  await expect(page.getByText('Chapter 1 of 5')).toBeVisible();
  await capture('book-listen');

  await device.setAirplaneMode(true);
  await getChapterButton(page, 4).click();
  await getButton(page, 'Retry').scrollIntoViewIfNeeded();
  await capture('book-listen-offline');
});
