// The no-break space keeps "in full" on one line.
const DEFAULT_HEADLINE = 'Every idea, in\u00a0full.';

/** By the server's 402 code, or by the reason that a lock in the app passes to `openPaywall`. */
const HEADLINES = new Map([
  ['question_limit', 'Ask more questions.'],
  ['roadmap_limit', 'Build more roadmaps.'],
  ['collection_limit', 'Make more collections.'],
  ['collection_read_only', 'Edit every collection.'],
  ['content_locked', 'Unlock the rest of this.'],
  ['download_locked', 'Download for offline.'],
  ['early_access', 'Try features early.'],
  ['transcript_locked', 'Read the full transcript.'],
  ['moments_locked', 'Get every key moment.'],
  ['insights_locked', 'See every insight.'],
  ['chapter_locked', 'Read every chapter.'],
  ['breakdown_locked', 'See the full breakdown.'],
  ['featured_locked', 'See all of Featured.'],
]);

export function getPaywallHeadline(reason: string | undefined): string {
  return HEADLINES.get(reason ?? '') ?? DEFAULT_HEADLINE;
}
