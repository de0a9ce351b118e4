import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { getHitSlop, radii, useTheme } from '@/theme';

import type { PlayerStatus } from './playerSlice';

const PLAY = { label: 'Play', icon: Play };
const WAIT = { label: 'Pause', icon: null };
const CONTENT_BY_STATUS = {
  idle: PLAY,
  paused: PLAY,
  loading: WAIT,
  buffering: WAIT,
  playing: { label: 'Pause', icon: Pause },
  failed: { label: 'Retry playback', icon: RotateCw },
};

interface PlayButtonProps {
  status: PlayerStatus;
  size: number;
  /** For gradients and dark artwork. */
  isInverse?: boolean;
  onPress: () => void;
}

export function PlayButton({ status, size, isInverse, onPress }: PlayButtonProps) {
  const { colors } = useTheme();
  const { label, icon } = CONTENT_BY_STATUS[status];
  const color = isInverse ? 'inverseActionForeground' : 'actionForeground';
  const faceStyle = isInverse
    ? { backgroundColor: colors.inverseForeground }
    : { backgroundColor: colors.actionBackground, boxShadow: `0 4px 0 ${colors.actionShadow}` };

  return (
    <Touchable
      aria-label={label}
      aria-busy={!icon}
      haptic="light"
      hitSlop={getHitSlop(size)}
      onPress={() => onPress()}
      style={[styles.button, { width: size, height: size }, faceStyle]}
    >
      {icon ? (
        <Icon icon={icon} size={size * 0.42} color={color} isFilled={status !== 'failed'} />
      ) : (
        <ActivityIndicator color={colors[color]} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});
