import { formatBytes, joinDetails } from '@/formatting';

import type { DownloadProgress, DownloadReason } from './downloadsSlice';

export const REASON_LABELS: Record<DownloadReason, string> = {
  storage: 'Not enough storage',
  network: 'Connection failed',
  incomplete: 'The file is incomplete',
  not_audio: 'Wi-Fi may need a sign-in',
  server: 'Something went wrong',
  premium_ended: 'Premium has ended',
  not_validated: 'Expired after 7 days offline',
  withdrawn: 'No longer available',
};

export function getProgressFraction({ receivedBytes, totalBytes }: DownloadProgress): number {
  return totalBytes > 0 ? Math.min(1, receivedBytes / totalBytes) : 0;
}

/** "11 MB of 17 MB · 64%", or the received size alone while the total is unknown. */
export function formatProgress(progress: DownloadProgress): string {
  const { receivedBytes, totalBytes } = progress;
  if (receivedBytes === 0) return 'Starting…';
  if (totalBytes === 0) return formatBytes(receivedBytes);
  return joinDetails(
    `${formatBytes(receivedBytes)} of ${formatBytes(totalBytes)}`,
    `${Math.floor(getProgressFraction(progress) * 100)}%`,
  );
}
