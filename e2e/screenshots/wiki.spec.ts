import { expect, test } from '../support/fixtures';
import { getButton, longPress } from '../support/playback';
import {
  ARTICLE,
  getHeading,
  openContent,
  replaceSections,
  scrollText,
  scrollTextTo,
} from '../support/reading';

const MARKDOWN_SAMPLE = `
1. A *prime* has exactly **two** divisors.
   - The smallest is \`2\`.
2. There are about x / ln(x) primes below x, and 2⁷ − 1 is one.

| Piece | Value | How it moves | Number per side |
| --- | --- | --- | --- |
| Queen | 9 | Any distance along a rank, a file or a diagonal | 1 |
| Knight | 3 | In an L shape | 2 |

\`\`\`
def is_prime(number):
    return all(number % divisor for divisor in range(2, number))
\`\`\`

> Primes are the atoms of arithmetic.
`;

test('article', async ({ page, signIn, capture }) => {
  await signIn();
  await openContent(page, ARTICLE);
  await capture('wiki');

  await getButton(page, 'Contents').click();
  await capture('wiki-contents');

  await page.getByRole('button', { name: 'The four virtues' }).click();
  await expect(getHeading(page, 'The four virtues')).toBeInViewport();
  await longPress(page.getByText('Health and wealth'));
  await getButton(page.getByRole('dialog'), 'Close').click();
  await capture('wiki-section');

  await scrollTextTo(page, getButton(page, 'Ask about this'));
  await capture('wiki-connected');
});

test('lists, tables and code', async ({ page, signIn, capture }) => {
  await signIn();
  await replaceSections(page, [['Formatting', MARKDOWN_SAMPLE]]);
  await openContent(page, ARTICLE);
  await scrollText(page, 330);
  await capture('wiki-markdown');
});

test('Connected after a failure', async ({ page, signIn, capture }) => {
  await signIn();
  await page.route('**/related', (route) => route.fulfill({ status: 500 }));
  await openContent(page, ARTICLE);
  await scrollTextTo(page, getButton(page, 'Retry'));
  await capture('wiki-connected-failed');
});
