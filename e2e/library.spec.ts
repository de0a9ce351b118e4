import { expect, test } from './support/fixtures';
import {
  createHighlight,
  openLibraryTab,
  runWithItemWithdrawn,
  saveItems,
} from './support/library';
import {
  EPISODE,
  getButton,
  getPositionSec,
  listSegments,
  longPress,
  openEpisode,
  openTranscript,
} from './support/playback';

test('acceptance check 5: a long-pressed line appears in Highlights with the item title', async ({
  page,
  signIn,
}) => {
  const [firstLine] = await listSegments(await signIn(), 'transcript_line');
  await openEpisode(page);
  await openTranscript(page);
  await longPress(page.getByText(firstLine!.text));
  await getButton(page, 'Save note').click();

  await page.goto('/');
  await openLibraryTab(page, 'Highlights');

  await expect(page.getByTestId('highlight-card')).toContainText(firstLine!.text);
  await expect(page.getByTestId('highlight-card')).toContainText(EPISODE.title);
});

test('acceptance check 10: a withdrawn saved item shows "No longer available"', async ({
  page,
  signIn,
  createAccount,
}) => {
  await saveItems(await signIn(), ['walden']);
  await page.goto('/library');
  await expect(page.getByTestId('library-item')).toContainText('Book lens');

  await runWithItemWithdrawn(await createAccount({ role: 'editor' }), 'walden', async () => {
    await expect(page.getByTestId('library-item')).toContainText('No longer available');
    await getButton(page, 'Remove Walden').click();
    await expect(page.getByText('Nothing saved yet')).toBeVisible();
  });
});

test('a highlight takes a note, is found by it, and can be deleted', async ({ page, signIn }) => {
  const account = await signIn();
  await createHighlight(account, { text: 'An older passage.' });
  await createHighlight(account, { text: 'The aim is yours.' });
  await page.goto('/library?tab=highlights');
  await getButton(page, 'Edit highlight').first().click();
  await page.getByRole('textbox', { name: 'Your note' }).fill('Before the interview');
  await getButton(page, 'Save note').click();

  await getButton(page, 'Search your library').click();
  await page.keyboard.type('interview');
  await expect(page.getByTestId('highlight-card')).toHaveText([/The aim is yours/]);

  await getButton(page, 'Edit highlight').click();
  await getButton(page, 'Remove').click();
  await expect(page.getByText('No matches')).toBeVisible();
});

test('a highlight opens at its passage', async ({ page, signIn }) => {
  await createHighlight(await signIn({ tier: 'premium' }), { text: 'The aim.', startSec: 60 });
  await page.goto('/library?tab=highlights');
  await page.getByText('“The aim.”').click();
  await expect.poll(() => getPositionSec(page)).toBeGreaterThanOrEqual(59);
});

test('the library works after a cold start offline', async ({ page, signIn, device }) => {
  const account = await signIn();
  await saveItems(account, ['walden', 'stoicism']);
  await page.goto('/library');
  await expect(page.getByTestId('library-item')).toHaveCount(2);
  await device.setAirplaneMode(true);
  await device.restart('/library');
  await expect(page.getByText("You're offline")).toBeVisible();

  await page.getByRole('button', { name: /^Unsave.*Walden/ }).click();
  await device.restart('/library');

  await expect(page.getByTestId('library-item')).toHaveText([/Stoicism/]);
});

test('thousands of highlights render only the visible ones and are searchable', async ({
  page,
  signIn,
}) => {
  const account = await signIn();
  await createHighlight(account, { text: 'The template.' });
  await page.route('**/library/changes*', async (route) => {
    const response = await route.fetch();
    const changes = await response.json();
    const highlights = changes.highlights.flatMap((template: object) =>
      Array.from({ length: 3000 }, (_, index) => ({
        ...template,
        id: `highlight-${index}`,
        text: `Passage ${index}.`,
      })),
    );
    await route.fulfill({ response, json: { ...changes, highlights } });
  });
  await page.goto('/library?tab=highlights');
  await expect(page.getByText('“Passage 0.”')).toBeVisible();
  expect(await page.getByTestId('highlight-card').count()).toBeLessThan(30);

  await getButton(page, 'Search your library').click();
  await page.keyboard.type('2999');
  await expect(page.getByTestId('highlight-card')).toHaveText([/Passage 2999/]);
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});
