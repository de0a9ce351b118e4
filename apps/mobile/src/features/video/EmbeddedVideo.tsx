import type { VideoView } from 'expo-video';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useEffect, useRef, useState, useSyncExternalStore, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { toast } from 'sonner-native';

import { AppText } from '@/components/AppText';
import { CoverImage } from '@/components/CoverArt';
import { CoverBackdrop } from '@/components/CoverBackdrop';
import { RaisedButton } from '@/components/RaisedButton';
import type { ItemContent } from '@/features/item/itemContent';
import type { PlayerStatus } from '@/features/player/playerSlice';
import { SpeedButton } from '@/features/player/SpeedButton';
import { createThemedStyles, MAX_CONTROL_FONT_SCALE, radii, spacing } from '@/theme';

import { CaptionsButton, VideoCaption } from './VideoCaptions';
import type { VideoController } from './videoController';
import { VideoControls } from './VideoControls';
import { VideoSurface } from './VideoSurface';

const ASPECT_RATIO = 16 / 9;
const CONTROLS_TIMEOUT_MS = 3_000;

interface EmbeddedVideoProps {
  content: ItemContent;
  controller: VideoController;
  /** A round button, shown at the top left together with the controls. */
  cornerButton?: ReactNode;
}

/** Shows the cover until the first play, so that opening the screen loads no video. */
export function EmbeddedVideo({ content, controller, cornerButton }: EmbeddedVideoProps) {
  const { item } = content;
  const styles = useStyles();
  const state = useSyncExternalStore(controller.subscribe, controller.getState);
  const viewRef = useRef<VideoView>(null);
  const [hasFrame, setHasFrame] = useState(false);
  const [showsCaptions, setShowsCaptions] = useState(false);
  const { isVisible, toggleVisibility, restartTimeout } = useControlsVisibility(state.status);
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
      {showsCaptions && !isVisible && <VideoCaption content={content} clock={controller} />}
      <Pressable
        role="button"
        aria-label={isVisible ? 'Hide controls' : 'Show controls'}
        disabled={!isHideable(state.status)}
        onPress={toggleVisibility}
        style={[StyleSheet.absoluteFill, (!item.hasMedia || state.failure) && styles.dimmed]}
      />
      {isVisible && <View style={styles.corner}>{cornerButton}</View>}
      {item.hasMedia && !state.failure && (
        // Stays mounted while hidden, so that the speed sheet outlives the controls' timeout.
        <View style={[styles.options, !isVisible && styles.hidden]}>
          <SpeedButton isInverse itemId={item.id} />
          <CaptionsButton content={content} isOn={showsCaptions} onChange={setShowsCaptions} />
        </View>
      )}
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
      <AppText
        role="alert"
        variant="titleSmall"
        color="inverseForeground"
        align="center"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      >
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

function isHideable(status: PlayerStatus): boolean {
  return status === 'playing' || status === 'paused';
}

/** The controls show at each change of `status`, and hide during playback after a timeout. */
function useControlsVisibility(status: PlayerStatus) {
  const [hiddenAtStatus, setHiddenAtStatus] = useState<PlayerStatus | null>(null);
  const [touchCount, setTouchCount] = useState(0);
  const isVisible = hiddenAtStatus === null;
  if (!isVisible && hiddenAtStatus !== status) setHiddenAtStatus(null);

  useEffect(() => {
    if (status !== 'playing' || !isVisible) return;
    const timer = setTimeout(() => setHiddenAtStatus(status), CONTROLS_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isVisible, status, touchCount]);

  return {
    isVisible,
    toggleVisibility: () => setHiddenAtStatus(isVisible ? status : null),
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
  dimmed: { backgroundColor: colors.backdrop },
  corner: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.lg,
    borderRadius: radii.full,
    backgroundColor: colors.backdrop,
  },
  options: {
    position: 'absolute',
    top: 6,
    right: spacing.md,
    flexDirection: 'row',
    gap: spacing.sm,
  },
  hidden: { display: 'none' },
  notice: { alignItems: 'center', gap: spacing.md, paddingHorizontal: 60 },
}));
