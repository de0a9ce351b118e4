import { createParser, type EventSourceMessage } from 'eventsource-parser';
import { fetch } from 'expo/fetch';

import { buildAuthorizationHeader } from '@/api/httpClient';
import { getBackoffDelay } from '@/features/connectivity/backoff';

/** A stream that lasted this long counts as healthy and resets the backoff. */
const HEALTHY_DURATION_MS = 10_000;
/** The server sends heartbeats, so a stream silent for this long has lost its connection. */
export const IDLE_TIMEOUT_MS = 30_000;

interface EventStreamOptions {
  url: string;
  token: string;
  onOpen: () => void;
  onUnauthorized: () => void;
  onEvent: (event: EventSourceMessage) => void;
}

async function readStream(
  { url, token, onOpen, onUnauthorized, onEvent }: EventStreamOptions,
  signal: AbortSignal,
  onData: () => void,
): Promise<void> {
  const headers = { ...buildAuthorizationHeader(token), Accept: 'text/event-stream' };
  const response = await fetch(url, { headers, signal });
  if (response.status === 401) onUnauthorized();
  if (!response.ok || !response.body) return;
  onOpen();
  const reader = response.body.getReader();
  const decoder = new TextDecoder();
  const parser = createParser({ onEvent });
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    onData();
    parser.feed(decoder.decode(chunk.value, { stream: true }));
  }
}

/** Keeps a server-sent event stream open, reconnecting with backoff. Returns the close function. */
export function openEventStream(options: EventStreamOptions): () => void {
  let controller: AbortController;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isClosed = false;

  function restartTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    if (!isClosed) timer = setTimeout(callback, delayMs);
  }

  function restartIdleTimer(): void {
    restartTimer(() => controller.abort(), IDLE_TIMEOUT_MS);
  }

  async function connect(): Promise<void> {
    controller = new AbortController();
    const startTime = Date.now();
    restartIdleTimer();
    // A failed stream is handled like an ended one; ordinary requests report outages.
    await readStream(options, controller.signal, restartIdleTimer).catch(() => undefined);
    failureCount = Date.now() - startTime >= HEALTHY_DURATION_MS ? 1 : failureCount + 1;
    restartTimer(connect, getBackoffDelay(failureCount));
  }

  void connect();
  return () => {
    isClosed = true;
    clearTimeout(timer);
    controller.abort();
  };
}
