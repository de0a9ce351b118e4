/** Rules that the audio player and the video controller share. */

export const SAVE_INTERVAL_SEC = 15;

/** A longer step between two position reports is a seek in the system's controls. */
const MAX_TICK_SEC = 3;

/** A second failure this close to the position of a renewal is not caused by the URL. */
export const RENEWAL_WINDOW_SEC = 5;

/** Whether `elapsedSec` was spent playing. */
export function isPlaybackTick(elapsedSec: number): boolean {
  return elapsedSec > 0 && elapsedSec <= MAX_TICK_SEC;
}
