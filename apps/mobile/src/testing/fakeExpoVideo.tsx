import { useImperativeHandle, useMemo } from 'react';
import { View } from 'react-native';

/** The part of expo-video's player that the app uses. Tests drive it with the `emit` methods. */
class FakeVideoPlayer {
  status = 'loading';
  playing = false;
  currentTime = 0;
  duration = 0;
  playbackRate = 1;
  listeners = new Set();

  constructor(uri) {
    this.uri = uri;
  }

  addListener(eventName, callback) {
    const listener = { eventName, callback };
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  play = () => this.emitPlaying(true);

  pause = () => this.emitPlaying(false);

  emit(eventName, payload) {
    for (const listener of [...this.listeners]) {
      if (listener.eventName === eventName) listener.callback(payload);
    }
  }

  emitPlaying(isPlaying) {
    this.playing = isPlaying;
    this.emit('playingChange', { isPlaying });
  }

  emitStatus(status) {
    this.status = status;
    this.emit('statusChange', { status });
  }

  emitTime(currentTime) {
    this.currentTime = currentTime;
    this.emit('timeUpdate', { currentTime });
  }
}

/** Every player that had a source, oldest first. */
export const videoPlayers = [];
export const enterFullscreen = jest.fn(() => Promise.resolve());

export function useVideoPlayer(uri, setup) {
  return useMemo(() => {
    const player = new FakeVideoPlayer(uri);
    setup(player);
    if (uri) videoPlayers.push(player);
    return player;
    // eslint-disable-next-line react-hooks/exhaustive-deps -- expo-video also ignores a new `setup`.
  }, [uri]);
}

export function VideoView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ enterFullscreen }));
  return <View testID="video-view" {...props} />;
}
