const DEFAULT_HEADLINE = 'Every idea,\nin full.';

/** By the server's 402 code, or by the reason that a lock in the app passes to `openPaywall`. */
const HEADLINES = new Map([
  ['question_limit', 'Ask unlimited questions.'],
  ['roadmap_limit', 'Build more roadmaps.'],
  ['collection_limit', 'Make more collections.'],
  ['collection_read_only', 'Edit every collection.'],
  ['content_locked', 'Unlock the rest of this.'],
  ['download_locked', 'Download and listen offline.'],
  ['early_access', 'Try new features first.'],
  ['transcript_locked', 'Read the full transcript.'],
  ['moments_locked', 'Get every key moment.'],
  ['insights_locked', 'See every insight.'],
  ['chapter_locked', 'Read every chapter.'],
  ['breakdown_locked', 'See the full breakdown.'],
  ['featured_locked', 'See every featured pick.'],
]);

export function getPaywallHeadline(reason: string | undefined): string {
  return HEADLINES.get(reason ?? '') ?? DEFAULT_HEADLINE;
}
