export interface AudioSource {
  uri: string;
  startSec: number;
  rate: number;
  /** Shown on the lock screen. */
  metadata: { title: string; artist?: string; artworkUrl?: string };
}

export interface AudioStatus {
  state: 'playing' | 'buffering' | 'paused' | 'ended' | 'failed';
  positionSec: number;
  /** 0 while unknown. */
  durationSec: number;
}

/** Plays one source at a time, also in the background. */
export interface AudioPlayer {
  /**
   * Replaces the source and plays it from `startSec`. `onStatus` receives only this source's
   * statuses, including changes made by the lock screen or a call, until it ends or fails.
   */
  load(source: AudioSource, onStatus: (status: AudioStatus) => void): void;
  play(): void;
  pause(): void;
  seekTo(positionSec: number): void;
  setRate(rate: number): void;
  /** Silences the source and stops its statuses. The lock screen controls stay for the next one. */
  unload(): void;
  /** Unloads the source and removes the lock screen controls. */
  stop(): void;
}
