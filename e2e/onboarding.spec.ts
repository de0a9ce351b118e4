import { generateEmail } from './support/account';
import { expect, test } from './support/fixtures';
import { getWrongCode, requestSignInCode, toggleTopics } from './support/onboarding';

test('acceptance check 1: Continue needs 3 topics and leads to a feed', async ({
  page,
  apiServer,
}) => {
  await page.goto('/');
  const code = await requestSignInCode(page, apiServer, generateEmail());
  await page.getByLabel('6-digit code').fill(code);

  const continueButton = page.getByRole('button', { name: 'Continue' });
  await toggleTopics(page, ['Philosophy', 'Science']);
  await expect(continueButton).toBeDisabled();
  await toggleTopics(page, ['History']);
  await continueButton.click();

  await expect(page.getByTestId('feed-card').first()).toBeVisible();
});

test('a wrong code shows an inline error and can be typed over', async ({ page, apiServer }) => {
  await page.goto('/');
  const code = await requestSignInCode(page, apiServer, generateEmail());
  await page.getByLabel('6-digit code').fill(getWrongCode(code));
  await expect(page.getByRole('alert')).toContainText('wrong or has expired');

  await page.keyboard.type(code);

  await expect(page.getByRole('heading', { name: 'What pulls you in?' })).toBeVisible();
});

test('a resent code can be pasted', async ({ page, context, apiServer }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const email = generateEmail();
  await page.goto('/');
  await requestSignInCode(page, apiServer, email);
  const code = await apiServer.captureSignInCode(email, () =>
    page.getByRole('button', { name: 'Send a new code' }).click(),
  );
  await expect(page.getByRole('button', { name: /^Send again in/ })).toBeDisabled();

  await page.evaluate((text) => navigator.clipboard.writeText(text), `Your code is ${code}.`);
  await page.getByRole('button', { name: 'Paste code' }).click();

  await expect(page.getByRole('heading', { name: 'What pulls you in?' })).toBeVisible();
});

test('changing the address returns to the typed one', async ({ page, apiServer }) => {
  const email = generateEmail();
  await page.goto('/');
  await requestSignInCode(page, apiServer, email);

  await page.getByRole('button', { name: 'Change email address' }).click();

  await expect(page.getByRole('textbox', { name: 'Email address' })).toHaveValue(email);
});
