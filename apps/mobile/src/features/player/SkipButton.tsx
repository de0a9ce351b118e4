import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { MIN_TOUCH_TARGET, type ColorName } from '@/theme';

const SKIP_INTERVAL_SEC = 15;

const DIRECTIONS = {
  back: { icon: RotateCcw, label: 'Back', sign: -1 },
  forward: { icon: RotateCw, label: 'Forward', sign: 1 },
};

interface SkipButtonProps {
  direction: keyof typeof DIRECTIONS;
  iconSize?: number;
  color?: ColorName;
  onSkip: (offsetSec: number) => void;
}

export function SkipButton({ direction, iconSize = 36, color, onSkip }: SkipButtonProps) {
  const { icon, label, sign } = DIRECTIONS[direction];
  return (
    <Touchable
      aria-label={`${label} ${SKIP_INTERVAL_SEC} seconds`}
      haptic="light"
      onPress={() => onSkip(sign * SKIP_INTERVAL_SEC)}
      style={styles.button}
    >
      <Icon icon={icon} size={iconSize} color={color} strokeWidth={1.6} />
      <AppText
        variant="caption"
        weight="extraBold"
        color={color ?? 'foregroundStrong'}
        allowFontScaling={false}
        style={[styles.interval, { fontSize: iconSize * 0.31 }]}
      >
        {SKIP_INTERVAL_SEC}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  interval: { position: 'absolute' },
});
