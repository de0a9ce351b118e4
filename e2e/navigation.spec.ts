import { generateEmail } from './support/account';
import { expect, test } from './support/fixtures';
import { requestSignInCode, toggleTopics } from './support/onboarding';

test('a link opens after sign-in and interests, with the feed beneath it', async ({
  page,
  apiServer,
}) => {
  await page.goto('/featured');
  const code = await requestSignInCode(page, apiServer, generateEmail());
  await page.getByLabel('6-digit code').fill(code);
  await toggleTopics(page, ['Philosophy', 'Science', 'History']);
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page).toHaveURL('/featured');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByTestId('feed-card').first()).toBeVisible();
});

test('an unknown link leads back to the feed', async ({ page, signIn }) => {
  await signIn();
  await page.goto('/no/such/page');
  await page.getByRole('button', { name: 'Go to your feed' }).click();
  await expect(page.getByTestId('feed-card').first()).toBeVisible();
});

test('Back leaves a screen that failed to render', async ({ page, signIn }) => {
  await signIn();
  await page.route('**/segments', (route) => route.fulfill({ json: { items: null } }));
  await page.goto('/');
  await page.getByTestId('feed-card').first().click();
  await expect(page.getByRole('heading', { name: 'Something went wrong' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByTestId('feed-card').first()).toBeVisible();
});
