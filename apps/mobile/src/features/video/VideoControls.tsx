import Maximize from 'lucide-react-native/icons/maximize';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { PlayButton } from '@/features/player/PlayButton';
import { SeekBar } from '@/features/player/SeekBar';
import { SkipButton } from '@/features/player/SkipButton';
import { MIN_TOUCH_TARGET, spacing, ThemeProvider } from '@/theme';

import type { VideoController, VideoState } from './videoController';

interface VideoControlsProps {
  controller: VideoController;
  state: VideoState;
  /** Undefined until there is a picture to show. */
  onEnterFullscreen?: () => void;
}

export function VideoControls({ controller, state, onEnterFullscreen }: VideoControlsProps) {
  const skipProps = { color: 'inverseForeground', onSkip: controller.skipBy } as const;
  const hasStarted = state.status !== 'idle';
  return (
    <>
      <View style={styles.transport}>
        {hasStarted && <SkipButton direction="back" {...skipProps} />}
        <PlayButton isInverse status={state.status} size={56} onPress={controller.toggle} />
        {hasStarted && <SkipButton direction="forward" {...skipProps} />}
      </View>
      <View style={styles.bottomBar}>
        <View style={styles.seekBar}>
          <ThemeProvider appearance="dark">
            <SeekBar
              isInline
              clock={controller}
              durationSec={state.durationSec}
              onSeek={controller.seekTo}
            />
          </ThemeProvider>
        </View>
        {onEnterFullscreen && (
          <IconButton
            icon={Maximize}
            label="Full screen"
            variant="plain"
            size={MIN_TOUCH_TARGET}
            color="inverseForeground"
            onPress={onEnterFullscreen}
            style={styles.fullscreenButton}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  transport: { flexDirection: 'row', alignItems: 'center', gap: spacing.xl },
  bottomBar: {
    position: 'absolute',
    right: spacing.lg,
    bottom: 0,
    left: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
  },
  seekBar: { flex: 1 },
  fullscreenButton: { marginRight: -spacing.md },
});
