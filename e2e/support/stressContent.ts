import type { BrowserContext } from '@playwright/test';

const TEXT_LENGTH = 120;
const TITLE_SUFFIX =
  ': what four decades of interdisciplinary research can and cannot tell us about it, and why the answer keeps changing';
const CREATOR_SUFFIX =
  ' with the International Consortium for the Public Understanding of Science, Technology, History and the Humanities';
const RIGHT_TO_LEFT_PREFIX = 'كيف نتعلم أسرع ونتذكر أكثر مما نقرأه ونسمعه في كل يوم ';

/** Selects a third of all titles, the same ones in every response. */
function isRightToLeft(title: string): boolean {
  return title.length % 3 === 0;
}

/** The result contains `title`, so a locator that matches a substring still finds it. */
function extendTitle(title: string): string {
  const prefix = isRightToLeft(title) ? RIGHT_TO_LEFT_PREFIX : '';
  return prefix + `${title}${TITLE_SUFFIX}`.slice(0, TEXT_LENGTH - prefix.length).trimEnd();
}

/** Rewrites titles, creators and covers in the API's JSON responses. Page routes take precedence. */
export async function serveStressContent(context: BrowserContext, apiUrl: string): Promise<void> {
  const rewriteField = (key: string, value: unknown) => {
    if (key === 'coverUrl') return `${apiUrl}/missing-cover.png`;
    if (typeof value !== 'string') return value;
    if (key === 'title' || key === 'itemTitle') return extendTitle(value);
    if (key === 'creator') return `${value}${CREATOR_SUFFIX}`.slice(0, TEXT_LENGTH);
    return value;
  };

  await context.route(`${apiUrl}/**`, async (route) => {
    if (route.request().resourceType() !== 'xhr') return route.fallback();
    const response = await route.fetch();
    const text = await response.text();
    const isJson = text !== '' && response.headers()['content-type'] === 'application/json';
    const body = isJson ? JSON.stringify(JSON.parse(text, rewriteField)) : undefined;
    await route.fulfill({ response, body });
  });
}
