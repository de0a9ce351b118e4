/** An AudioPlayer whose statuses the test emits. */
export function createFakeAudioPlayer() {
  let onStatus = null;
  const player = {
    source: null,
    isPlaying: false,
    positionSec: 0,
    rate: 1,
    hasLockScreenControls: false,
    load(source, listener) {
      onStatus = listener;
      Object.assign(player, { source, positionSec: source.startSec, rate: source.rate });
      Object.assign(player, { isPlaying: true, hasLockScreenControls: true });
    },
    play: () => Object.assign(player, { isPlaying: player.source !== null }),
    pause: () => Object.assign(player, { isPlaying: false }),
    seekTo: (positionSec) => Object.assign(player, { positionSec }),
    setRate: (rate) => Object.assign(player, { rate }),
    unload() {
      onStatus = null;
      Object.assign(player, { source: null, isPlaying: false });
    },
    stop() {
      player.unload();
      player.hasLockScreenControls = false;
    },
    emitStatus(state, positionSec = player.positionSec) {
      const listener = onStatus;
      Object.assign(player, { positionSec, isPlaying: state === 'playing' });
      if (state === 'ended' || state === 'failed') player.unload();
      listener?.({ state, positionSec, durationSec: 0 });
    },
  };
  return player;
}
