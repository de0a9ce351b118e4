import { Asset } from 'expo-asset';
import {
  createAudioPlayer,
  setAudioModeAsync,
  type AudioPlayer as NativePlayer,
  type AudioStatus as NativeStatus,
} from 'expo-audio';

import type { AudioPlayer, AudioSource, AudioStatus } from './audioPlayer';
import { subscribeToHeadphonesDisconnect } from './headphones';

/** iOS reports no error for a stream that stops delivering data. */
export const STALL_TIMEOUT_MS = 30_000;
/** A seek can land this far before its target, which is in the previous transcript line. */
const SEEK_PRECISION_SEC = 0.1;

interface Session {
  source: AudioSource;
  onStatus: (status: AudioStatus) => void;
  /** 'preparing' precedes `replace`, and 'loading' lasts until the source accepts a seek. */
  phase: 'preparing' | 'loading' | 'ready';
  pendingSeekCount: number;
  shouldPlay: boolean;
  positionSec: number;
}

async function getDefaultArtworkUrl(): Promise<string | undefined> {
  // In an Android release build the module's `localUri` is a resource name, which expo-audio
  // rejects. Loading by URI copies the resource to a file.
  const { uri } = Asset.fromModule(require('../../assets/icon.png'));
  const { localUri } = await Asset.fromURI(uri).downloadAsync();
  return localUri ?? undefined;
}

/** Reuses one native player, because only a single player has lock screen support. */
export class ExpoAudioPlayer implements AudioPlayer {
  private player?: NativePlayer;
  private session?: Session;
  private stallTimer?: ReturnType<typeof setTimeout>;

  load(source: AudioSource, onStatus: Session['onStatus']): void {
    this.unload();
    const session: Session = {
      source,
      onStatus,
      phase: 'preparing',
      pendingSeekCount: 0,
      shouldPlay: true,
      positionSec: source.startSec,
    };
    this.session = session;
    this.setStallTimer(session, true);
    this.replaceSource(session).catch(() => this.reportFailure(session));
  }

  play(): void {
    if (!this.session) return;
    this.session.shouldPlay = true;
    this.setStallTimer(this.session, true);
    this.playWhenPositioned(this.session);
  }

  pause(): void {
    if (!this.session) return;
    this.session.shouldPlay = false;
    this.setStallTimer(this.session, false);
    this.player?.pause();
  }

  seekTo(positionSec: number): void {
    if (!this.session) return;
    this.session.positionSec = positionSec;
    if (this.session.phase === 'ready') void this.applyPosition(this.session);
  }

  setRate(rate: number): void {
    if (!this.session) return;
    this.session.source = { ...this.session.source, rate };
    this.player?.setPlaybackRate(rate, 'high');
  }

  unload(): void {
    this.pause();
    this.session = undefined;
  }

  stop(): void {
    this.unload();
    this.player?.setActiveForLockScreen(false);
  }

  private getPlayer(): NativePlayer {
    if (!this.player) {
      // Otherwise iOS deactivates the session on pause and suspends the app between two chapters.
      this.player = createAudioPlayer(null, { keepAudioSessionActive: true });
      this.player.addListener('playbackStatusUpdate', (status) => this.handleStatus(status));
      subscribeToHeadphonesDisconnect(() => this.pause());
    }
    return this.player;
  }

  private async replaceSource(session: Session): Promise<void> {
    const { uri, metadata } = session.source;
    // Set for every source, because the video player changes the shared audio session.
    await setAudioModeAsync({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'doNotMix',
    });
    const artworkUrl = metadata.artworkUrl ?? (await getDefaultArtworkUrl().catch(() => undefined));
    if (session !== this.session) return;

    const player = this.getPlayer();
    player.replace({ uri });
    session.phase = 'loading';
    // Without the lock screen service, Android ends background playback after about 3 minutes.
    player.setActiveForLockScreen(
      true,
      { ...metadata, artworkUrl },
      { showSeekBackward: true, showSeekForward: true },
    );
  }

  private async applyPosition(session: Session): Promise<void> {
    session.pendingSeekCount += 1;
    try {
      // The default tolerance is unlimited on iOS, which would miss the transcript line.
      await this.getPlayer().seekTo(session.positionSec, 0, 0);
      session.pendingSeekCount -= 1;
      this.playWhenPositioned(session);
    } catch {
      this.reportFailure(session);
    }
  }

  private playWhenPositioned(session: Session): void {
    const isPositioned = session.phase === 'ready' && session.pendingSeekCount === 0;
    if (session !== this.session || !isPositioned || !session.shouldPlay) return;
    try {
      this.getPlayer().play();
    } catch {
      // iOS refuses to activate the audio session during a call.
      this.reportFailure(session);
    }
  }

  private handleStatus(status: NativeStatus): void {
    const { session } = this;
    if (!session || session.phase === 'preparing') {
      // A headset button can restart the previous source, which the native player still holds.
      if (status.playing) this.getPlayer().pause();
      return;
    }
    if (status.error) return this.reportFailure(session);

    if (session.phase === 'loading') {
      // `status.isLoaded` may still describe the previous source; the property cannot.
      if (!this.getPlayer().isLoaded) return;
      session.phase = 'ready';
      this.setRate(session.source.rate);
      void this.applyPosition(session);
    } else if (session.pendingSeekCount === 0) {
      // iOS resumes at normal speed after a call.
      if (status.playing && status.playbackRate !== session.source.rate) {
        this.setRate(session.source.rate);
      }
      const offsetSec = status.currentTime - session.positionSec;
      if (offsetSec > 0 || offsetSec < -SEEK_PRECISION_SEC)
        session.positionSec = status.currentTime;
      this.reportState(session, this.deriveState(session, status), status.duration);
    }
  }

  private deriveState(session: Session, status: NativeStatus): AudioStatus['state'] {
    if (status.didJustFinish) return 'ended';
    if (status.isBuffering) return session.shouldPlay ? 'buffering' : 'paused';
    // The property also covers a play or pause call that is newer than `status`.
    if (this.getPlayer().paused) return 'paused';
    return status.playing ? 'playing' : 'buffering';
  }

  private reportFailure(session: Session): void {
    if (session === this.session) this.reportState(session, 'failed', 0);
  }

  private reportState(session: Session, state: AudioStatus['state'], durationSec: number): void {
    session.shouldPlay = state === 'playing' || state === 'buffering';
    this.setStallTimer(session, state === 'buffering');
    if (state === 'ended' || state === 'failed') this.unload();
    session.onStatus({ state, positionSec: session.positionSec, durationSec });
  }

  private setStallTimer(session: Session, isWaitingForData: boolean): void {
    if (isWaitingForData) {
      this.stallTimer ??= setTimeout(() => this.reportFailure(session), STALL_TIMEOUT_MS);
    } else {
      clearTimeout(this.stallTimer);
      this.stallTimer = undefined;
    }
  }
}
