import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useState, type Ref } from 'react';
import { StyleSheet } from 'react-native';

import type { VideoController } from './videoController';

const TIME_UPDATE_INTERVAL_SEC = 0.5;
const FULLSCREEN_OPTIONS = { enable: true, orientation: 'landscape' } as const;

interface VideoSurfaceProps {
  controller: VideoController;
  uri: string | null;
  ref: Ref<VideoView>;
  onFirstFrameRender: () => void;
}

/** The picture. It stays mounted while the URL is renewed, so that full screen is not left. */
export function VideoSurface({ controller, uri, ref, onFirstFrameRender }: VideoSurfaceProps) {
  const [isFullscreen, setIsFullscreen] = useState(false);
  const player = useVideoPlayer(uri, (createdPlayer) => {
    createdPlayer.audioMixingMode = 'doNotMix';
    createdPlayer.preservesPitch = true;
    createdPlayer.timeUpdateEventInterval = uri ? TIME_UPDATE_INTERVAL_SEC : 0;
  });

  useEffect(() => (uri ? controller.attach(player) : undefined), [controller, player, uri]);

  return (
    <VideoView
      ref={ref}
      player={player}
      contentFit="contain"
      playsInline
      nativeControls={isFullscreen}
      fullscreenOptions={FULLSCREEN_OPTIONS}
      allowsVideoFrameAnalysis={false}
      onFullscreenEnter={() => setIsFullscreen(true)}
      onFullscreenExit={() => setIsFullscreen(false)}
      onFirstFrameRender={onFirstFrameRender}
      style={styles.video}
    />
  );
}

const styles = StyleSheet.create({
  video: { position: 'absolute', width: '100%', height: '100%' },
});
