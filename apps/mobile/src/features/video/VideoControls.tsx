import { LinearGradient } from 'expo-linear-gradient';
import Maximize from 'lucide-react-native/icons/maximize';
import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { PlayButton } from '@/features/player/PlayButton';
import { SeekBar } from '@/features/player/SeekBar';
import { SkipButton } from '@/features/player/SkipButton';
import { createThemedStyles, MIN_TOUCH_TARGET, radii, spacing, useTheme } from '@/theme';

import type { VideoController, VideoState } from './videoController';

interface VideoControlsProps {
  controller: VideoController;
  state: VideoState;
  /** Undefined until there is a picture to show. */
  onEnterFullscreen?: () => void;
}

/** Each control has its own dark background, so that a paused picture stays readable. */
export function VideoControls({ controller, state, onEnterFullscreen }: VideoControlsProps) {
  const styles = useStyles();
  const { inverseBackground } = useTheme().colors;

  const renderSkipButton = (direction: 'back' | 'forward') =>
    state.status !== 'idle' && (
      <View style={styles.button}>
        <SkipButton
          direction={direction}
          iconSize={28}
          color="inverseForeground"
          onSkip={controller.skipBy}
        />
      </View>
    );

  return (
    <>
      <LinearGradient
        colors={[`${inverseBackground}00`, `${inverseBackground}d9`, `${inverseBackground}f2`]}
        style={styles.bottomBar}
      >
        <View style={styles.seekBar}>
          <SeekBar
            isInline
            isInverse
            clock={controller}
            durationSec={state.durationSec}
            onSeek={controller.seekTo}
          />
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
      </LinearGradient>
      <View style={styles.transport}>
        {renderSkipButton('back')}
        <View style={[styles.button, styles.playButton]}>
          <PlayButton isInverse status={state.status} size={52} onPress={controller.toggle} />
        </View>
        {renderSkipButton('forward')}
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  transport: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  button: { borderRadius: radii.full, backgroundColor: colors.backdrop },
  playButton: { padding: 3 },
  bottomBar: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.lg,
  },
  seekBar: { flex: 1 },
  fullscreenButton: { marginRight: -spacing.md },
}));
