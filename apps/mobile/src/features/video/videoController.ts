import type { VideoPlayer, VideoPlayerStatus } from 'expo-video';

import { mapFailure, type ApiFailure } from '@/api/failure';
import type { MediaLink } from '@/api/generated/schema';
import type { MediaClock } from '@/features/player/mediaClock';
import {
  isPlaybackTick,
  RENEWAL_WINDOW_SEC,
  SAVE_INTERVAL_SEC,
} from '@/features/player/playbackTiming';
import { isActiveStatus } from '@/features/player/playerSelectors';
import type { PlayerStatus } from '@/features/player/playerSlice';
import { clampPosition, isAtEnd } from '@/features/player/tracks';

const PLAYBACK_FAILURE: ApiFailure = {
  kind: 'server',
  code: null,
  message: 'This video couldn’t be played.',
};

export interface VideoState {
  status: PlayerStatus;
  /** Null until the first play, and while the URL is renewed. */
  link: MediaLink | null;
  failure: ApiFailure | null;
  /** 0 while unknown. */
  durationSec: number;
}

interface VideoControllerOptions {
  hasMedia: boolean;
  positionSec: number;
  durationSec: number;
  fetchLink: () => Promise<MediaLink>;
  isLinkExpired: (link: MediaLink) => boolean;
  onPlay: () => void;
  /** Reports clock time spent watching, which excludes seeks, pauses and buffering. */
  onWatch: (elapsedSec: number) => void;
  onSavePosition: (positionSec: number, durationSec: number) => void;
}

/** The playback state of one video. It outlives the expo-video players, of which each URL has one. */
export class VideoController implements MediaClock {
  private state: VideoState;
  private positionSec: number;
  private savedPositionSec: number;
  private renewalPositionSec = -Infinity;
  private requestCount = 0;
  private rate = 1;
  /** Set once the player of the current link can seek. */
  private player: VideoPlayer | null = null;
  private readonly listeners = new Set<() => void>();

  constructor(private readonly options: VideoControllerOptions) {
    this.state = { status: 'idle', link: null, failure: null, durationSec: options.durationSec };
    this.positionSec = this.savedPositionSec = options.positionSec;
  }

  getState = () => this.state;

  getPositionSec = () => this.positionSec;

  subscribe = (listener: () => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  /** Plays from `startSec` or the current position, and from the start once the video has ended. */
  play = (startSec?: number) => {
    const { link, status, durationSec } = this.state;
    if (startSec !== undefined) this.seekTo(startSec);
    else if (isAtEnd(this.positionSec, durationSec)) this.seekTo(0);
    if (isActiveStatus(status) || !this.options.hasMedia) return;

    this.options.onPlay();
    this.renewalPositionSec = -Infinity;
    if (!link || this.options.isLinkExpired(link)) return void this.loadLink();
    this.setState({ status: this.player ? 'playing' : 'loading' });
    if (this.player) this.playAtRate(this.player);
  };

  pause = () => {
    if (!isActiveStatus(this.state.status)) return;
    this.setState({ status: 'paused' });
    this.player?.pause();
    this.savePosition();
  };

  toggle = () => (isActiveStatus(this.state.status) ? this.pause() : this.play());

  seekTo = (positionSec: number) => {
    this.positionSec = clampPosition(positionSec, this.state.durationSec);
    if (this.player) this.player.currentTime = this.positionSec;
    this.notifyListeners();
  };

  skipBy = (offsetSec: number) => this.seekTo(this.positionSec + offsetSec);

  /** A paused player gets `rate` at the next play, because on iOS a rate change resumes it. */
  setRate(rate: number): void {
    this.rate = rate;
    if (this.player && isActiveStatus(this.state.status)) this.player.playbackRate = rate;
  }

  /** Observes the player of the current link. Returns the function that stops observing it. */
  attach(player: VideoPlayer): () => void {
    const subscriptions = [
      player.addListener('statusChange', ({ status }) => this.handleStatus(player, status)),
      player.addListener('playingChange', ({ isPlaying }) => this.handlePlaying(isPlaying)),
      player.addListener('timeUpdate', ({ currentTime }) => this.handleTimeUpdate(currentTime)),
      player.addListener('playToEnd', () => this.handleEnd()),
    ];
    this.handleStatus(player, player.status);
    // expo-video may have released the player by now, so the cleanup must not call it.
    return () => {
      subscriptions.forEach((subscription) => subscription.remove());
      this.savePosition();
      this.player = null;
    };
  }

  private async loadLink(): Promise<void> {
    const requestNumber = ++this.requestCount;
    this.unloadLink({ status: 'loading', failure: null });
    try {
      const link = await this.options.fetchLink();
      if (requestNumber === this.requestCount) this.setState({ link });
    } catch (error) {
      if (requestNumber !== this.requestCount) return;
      this.setState({ status: 'failed', failure: mapFailure(error) });
    }
  }

  private unloadLink(changes: Partial<VideoState>): void {
    this.savePosition();
    this.player = null;
    this.setState({ ...changes, link: null });
  }

  private handleStatus(player: VideoPlayer, playerStatus: VideoPlayerStatus): void {
    const { status, link } = this.state;
    if (!link) return;
    if (playerStatus === 'error') this.handleError();
    else if (playerStatus === 'readyToPlay' && !this.player) this.startPlayer(player);
    else if (playerStatus === 'loading' && status === 'playing') {
      this.setState({ status: 'buffering' });
    } else if (playerStatus === 'readyToPlay' && status === 'buffering') {
      this.setState({ status: player.playing ? 'playing' : 'paused' });
    }
  }

  private startPlayer(player: VideoPlayer): void {
    this.player = player;
    if (Number.isFinite(player.duration) && player.duration > 0) {
      this.setState({ durationSec: player.duration });
    }
    if (this.positionSec > 0) this.seekTo(this.positionSec);
    if (this.state.status === 'loading') this.playAtRate(player);
  }

  private playAtRate(player: VideoPlayer): void {
    player.playbackRate = this.rate;
    player.play();
  }

  /** The player cannot tell an expired URL from another error, so the first one renews the URL. */
  private handleError(): void {
    if (!isActiveStatus(this.state.status)) return this.unloadLink({});
    if (Math.abs(this.positionSec - this.renewalPositionSec) < RENEWAL_WINDOW_SEC) {
      return this.unloadLink({ status: 'failed', failure: PLAYBACK_FAILURE });
    }
    this.renewalPositionSec = this.positionSec;
    void this.loadLink();
  }

  /** Also follows the full-screen controls, a call and the app moving to the background. */
  private handlePlaying(isPlaying: boolean): void {
    if (!this.player) return;
    if (isPlaying) {
      this.options.onPlay();
      this.setState({ status: 'playing' });
    } else if (this.player.status === 'loading' && isActiveStatus(this.state.status)) {
      this.setState({ status: 'buffering' });
    } else if (this.player.status !== 'error') {
      this.setState({ status: 'paused' });
      this.savePosition();
    }
  }

  private handleTimeUpdate(positionSec: number): void {
    if (!this.player || positionSec === this.positionSec) return;
    const elapsedSec = (positionSec - this.positionSec) / this.player.playbackRate;
    if (this.state.status === 'playing' && isPlaybackTick(elapsedSec)) {
      this.options.onWatch(elapsedSec);
    }
    this.positionSec = positionSec;
    if (Math.abs(positionSec - this.savedPositionSec) >= SAVE_INTERVAL_SEC) this.savePosition();
    this.notifyListeners();
  }

  private handleEnd(): void {
    if (!this.player) return;
    this.positionSec = this.state.durationSec;
    this.setState({ status: 'paused' });
    this.savePosition();
  }

  /** A position is saved only once the video has loaded, so opening a link saves nothing. */
  private savePosition(): void {
    if (!this.player || this.positionSec === this.savedPositionSec) return;
    this.savedPositionSec = this.positionSec;
    this.options.onSavePosition(this.positionSec, this.state.durationSec);
  }

  private setState(changes: Partial<VideoState>): void {
    this.state = { ...this.state, ...changes };
    this.notifyListeners();
  }

  private notifyListeners(): void {
    this.listeners.forEach((listener) => listener());
  }
}
