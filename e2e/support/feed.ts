import { expect, type Locator, type Page } from '@playwright/test';

/** Sorted from top to bottom: the list recycles its views, so the document order is arbitrary. */
export function listRenderedTitles(page: Page): Promise<string[]> {
  return page
    .getByRole('button', { name: /^Hide / })
    .evaluateAll((buttons) =>
      buttons
        .sort(
          (first, second) => first.getBoundingClientRect().top - second.getBoundingClientRect().top,
        )
        .map((button) => (button.ariaLabel ?? '').replace('Hide ', '')),
    );
}

export async function getFirstTitle(page: Page): Promise<string> {
  await expect(page.getByTestId('feed-card').first()).toBeVisible();
  const [title = ''] = await listRenderedTitles(page);
  return title;
}

export function getCardAction(page: Page, action: string, title: string): Locator {
  return page.getByRole('button', { name: `${action} ${title}`, exact: true });
}

export async function scrollFeed(page: Page, distance: number): Promise<void> {
  await page.getByTestId('feed-list').evaluate(async (list, top) => {
    list.scrollTop += top;
    // The list renders the newly visible rows after its throttled scroll event.
    await new Promise((resolve) => setTimeout(resolve, 150));
  }, distance);
}

/** Scrolls through every page and returns the titles in order of appearance. */
export async function scrollToFeedEnd(page: Page): Promise<string[]> {
  const titles = new Set<string>();
  await expect(async () => {
    await scrollFeed(page, 500);
    (await listRenderedTitles(page)).forEach((title) => titles.add(title));
    await expect(page.getByRole('button', { name: 'Pick more topics' })).toBeInViewport({
      timeout: 100,
    });
  }).toPass({ intervals: [0], timeout: 60_000 });
  return [...titles];
}
