import { createRoadmap, waitForReply } from './support/assistant';
import { expect, test } from './support/fixtures';
import { getButton } from './support/playback';

const OPEN_BUTTON = { name: /^Open roadmap/ };

test('a roadmap is built from a topic and its steps complete with their items', async ({
  page,
  signIn,
}) => {
  const account = await signIn();
  await page.goto('/ask');
  await page.getByText('Build a roadmap').click();
  await page.getByRole('textbox', { name: 'Any topic' }).fill('stoicism');
  const { message } = await waitForReply(page, () => getButton(page, 'Build roadmap').click());
  await page.getByRole('button', OPEN_BUTTON).click();
  await expect(page.getByTestId('roadmap-step')).toHaveCount(message.roadmap?.length ?? NaN);
  await expect(page.getByLabel('Step 1, up next')).toBeVisible();

  const itemId = message.itemIds[0];
  await account.sendRequest('POST', '/interactions', { itemId, kind: 'view', progress: 1 });

  await expect(page.getByLabel('Step 1, complete')).toBeVisible();
  await page.getByTestId('roadmap-step').nth(1).getByRole('button').click();
  await expect(page).toHaveURL(`/item/${message.itemIds[1]}`);
});

test('a second roadmap in a day opens the Paywall', async ({ page, signIn }) => {
  await createRoadmap(await signIn(), 'stoicism');
  await page.goto('/ask');
  await page.getByText('Build a roadmap').click();
  await page.getByRole('dialog').getByTestId('suggested-prompt').first().click();

  await expect(page.getByText('Build more roadmaps.')).toBeVisible();
});

test('a kept roadmap opens offline once it has been viewed', async ({ page, device, signIn }) => {
  const { message } = await createRoadmap(await signIn(), 'stoicism');
  await page.goto('/threads');
  await page.getByRole('tab', { name: 'Roadmaps' }).click();
  await page.getByRole('button', OPEN_BUTTON).click();
  await expect(page.getByLabel('Step 1, up next')).toBeVisible();

  await device.setAirplaneMode(true);
  await device.restart(`/roadmap/${message.id}`);

  await expect(page.getByLabel('Step 1, up next')).toBeVisible();
});
