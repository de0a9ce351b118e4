import { buildCard } from './factories';
import { createTestStore } from './testStore';

export const LINE_DURATION_SEC = 4;
const TICK_SEC = 0.5;

export const episode = buildCard({ id: 'episode', title: 'Episode', creator: 'The Show' });
export const otherEpisode = buildCard({ id: 'other', title: 'Other episode' });
export const book = buildCard({ id: 'book', type: 'book', title: 'Book', durationSec: 300 });

export function buildSegment(kind, order, overrides = {}) {
  return {
    id: `${kind}-${order}`,
    kind,
    order,
    title: null,
    body: `Text of ${kind} ${order}.`,
    startSec: null,
    speaker: null,
    level: null,
    chapterOrder: null,
    durationSec: null,
    locked: false,
    ...overrides,
  };
}

/** Lines that read "Line N." and start at N * LINE_DURATION_SEC. */
export function buildTranscript(lineCount) {
  return Array.from({ length: lineCount }, (_, order) =>
    buildSegment('transcript_line', order, {
      body: `Line ${order}.`,
      startSec: order * LINE_DURATION_SEC,
    }),
  );
}

export function buildSegmentList(items = [], overrides = {}) {
  return { items, lockedCounts: {}, lockStartSeconds: {}, ...overrides };
}

/** Three chapters of 100 seconds. */
export function buildChapters({ lockedFromIndex = Infinity } = {}) {
  return [0, 1, 2].map((order) =>
    buildSegment('chapter', order, {
      title: `Chapter ${order + 1}`,
      durationSec: 100,
      locked: order >= lockedFromIndex,
    }),
  );
}

export function serveItem(server, card, segmentList = buildSegmentList()) {
  const item = { summary: 'The summary.', publishedAt: null, waveformPeaks: null, ...card };
  server.onGet(`/items/${card.id}`).reply(200, item);
  server.onGet(`/items/${card.id}/segments`).reply(200, segmentList);
}

/** Resolves after the mock server has answered the requests in progress. */
export function waitForResponses() {
  return new Promise((resolve) => setImmediate(resolve));
}

/**
 * A test store whose server links each media id to "ID/N", where N counts its links. A response in
 * `mediaResponses`, by media id, replaces the link.
 */
export function createPlayerApp(options = {}) {
  const app = createTestStore(options);
  const { audioPlayer } = app.services;
  const mediaResponses = {};
  app.server.onGet(/^\/media\//).reply(({ url }) => {
    const mediaId = url.slice('/media/'.length);
    const linkCount = app.server.history.get.filter((request) => request.url === url).length;
    const expiresAt = new Date(Date.now() + 2 * 3_600_000).toISOString();
    return mediaResponses[mediaId] ?? [200, { url: `${mediaId}/${linkCount}`, expiresAt }];
  });

  return {
    ...app,
    audioPlayer,
    mediaResponses,
    getPlayerState: () => app.store.getState().player,
    /** Emits the ticks of uninterrupted playback up to `endSec`, or until the audio stops. */
    playUntil(endSec) {
      audioPlayer.emitStatus('playing');
      while (audioPlayer.isPlaying && audioPlayer.positionSec < endSec) {
        audioPlayer.emitStatus('playing', audioPlayer.positionSec + TICK_SEC);
      }
    },
    async endTrack() {
      audioPlayer.emitStatus('ended');
      await waitForResponses();
    },
  };
}
