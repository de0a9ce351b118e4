import type { VideoView } from 'expo-video';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useEffect, useRef, useState, useSyncExternalStore, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { toast } from 'sonner-native';

import type { Item } from '@/api/generated/schema';
import { AppText } from '@/components/AppText';
import { CoverImage } from '@/components/CoverArt';
import { CoverBackdrop } from '@/components/CoverBackdrop';
import { RaisedButton } from '@/components/RaisedButton';
import { createThemedStyles, spacing } from '@/theme';

import type { VideoController } from './videoController';
import { VideoControls } from './VideoControls';
import { VideoSurface } from './VideoSurface';

const ASPECT_RATIO = 16 / 9;
const CONTROLS_TIMEOUT_MS = 3_000;

interface EmbeddedVideoProps {
  item: Item;
  controller: VideoController;
  /** Shown at the top together with the controls. */
  header?: ReactNode;
}

/** Shows the cover until the first play, so that opening the screen loads no video. */
export function EmbeddedVideo({ item, controller, header }: EmbeddedVideoProps) {
  const styles = useStyles();
  const state = useSyncExternalStore(controller.subscribe, controller.getState);
  const viewRef = useRef<VideoView>(null);
  const [hasFrame, setHasFrame] = useState(false);
  const { isVisible, toggleVisibility, restartTimeout } = useControlsVisibility(
    state.status === 'playing',
  );
  const hasPicture = hasFrame && state.status !== 'failed';

  function enterFullscreen() {
    viewRef.current?.enterFullscreen().catch(() => toast.error("Couldn't open full screen"));
  }

  return (
    <View testID="video" style={styles.frame} onTouchEnd={restartTimeout}>
      {state.status !== 'idle' && (
        <VideoSurface
          ref={viewRef}
          controller={controller}
          uri={state.link?.url ?? null}
          onFirstFrameRender={() => setHasFrame(true)}
        />
      )}
      {!hasPicture && <CoverBackdrop item={item} aspectRatio={ASPECT_RATIO} />}
      {!hasPicture && <CoverImage item={item} />}
      <Pressable
        role="button"
        aria-label={isVisible ? 'Hide controls' : 'Show controls'}
        disabled={state.status !== 'playing'}
        onPress={toggleVisibility}
        style={[
          StyleSheet.absoluteFill,
          isVisible && (state.status === 'idle' && item.hasMedia ? styles.tint : styles.dimmed),
        ]}
      />
      {isVisible && <View style={styles.header}>{header}</View>}
      {!item.hasMedia ? (
        <VideoNotice message="There’s no video to play for this one." />
      ) : state.failure ? (
        <VideoNotice message={state.failure.message} onRetry={() => controller.play()} />
      ) : (
        isVisible && (
          <VideoControls
            controller={controller}
            state={state}
            onEnterFullscreen={hasPicture ? enterFullscreen : undefined}
          />
        )
      )}
    </View>
  );
}

function VideoNotice({ message, onRetry }: { message: string; onRetry?: () => void }) {
  const styles = useStyles();
  return (
    <View style={styles.notice}>
      <AppText role="alert" variant="titleSmall" color="inverseForeground" align="center">
        {message}
      </AppText>
      {onRetry && (
        <RaisedButton
          variant="inverse"
          size="small"
          icon={RotateCw}
          label="Retry"
          onPress={onRetry}
        />
      )}
    </View>
  );
}

/** The controls hide during playback, CONTROLS_TIMEOUT_MS after the last touch. */
function useControlsVisibility(isPlaying: boolean) {
  const [isHidden, setIsHidden] = useState(false);
  const [touchCount, setTouchCount] = useState(0);
  if (isHidden && !isPlaying) setIsHidden(false);

  useEffect(() => {
    if (!isPlaying || isHidden) return;
    const timer = setTimeout(() => setIsHidden(true), CONTROLS_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isHidden, isPlaying, touchCount]);

  return {
    isVisible: !isHidden,
    toggleVisibility: () => setIsHidden(!isHidden),
    restartTimeout: () => setTouchCount(touchCount + 1),
  };
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    aspectRatio: ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.inverseBackground,
  },
  tint: { backgroundColor: colors.backdrop, opacity: 0.6 },
  dimmed: { backgroundColor: colors.backdrop },
  header: { position: 'absolute', top: spacing.sm, left: spacing.lg },
  notice: { alignItems: 'center', gap: spacing.md, paddingHorizontal: 60 },
}));
