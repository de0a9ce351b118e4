import Bookmark from 'lucide-react-native/icons/bookmark';
import Heart from 'lucide-react-native/icons/heart';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { durations } from '@/theme';

import { IconButton } from './IconButton';

const KINDS = {
  like: { icon: Heart, color: 'podcastForeground', label: 'Like', activeLabel: 'Unlike' },
  save: { icon: Bookmark, color: 'linkForeground', label: 'Save', activeLabel: 'Unsave' },
} as const;

interface ToggleIconButtonProps {
  kind: keyof typeof KINDS;
  isActive: boolean;
  onPress: () => void;
  /** Appended to the accessibility label, to distinguish the buttons of a list. */
  itemTitle?: string;
  variant?: 'plain' | 'outlined';
  size?: number;
}

export function ToggleIconButton({
  kind,
  isActive,
  onPress,
  itemTitle,
  variant = 'plain',
  size,
}: ToggleIconButtonProps) {
  const { icon, color, label, activeLabel } = KINDS[kind];
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const actionLabel = isActive ? activeLabel : label;

  function handlePress() {
    const timing = { duration: durations.toggle / 2 };
    scale.set(withSequence(withTiming(1.2, timing), withTiming(1, timing)));
    onPress();
  }

  return (
    <Animated.View style={scaleStyle}>
      <IconButton
        icon={icon}
        label={itemTitle ? `${actionLabel} ${itemTitle}` : actionLabel}
        variant={variant}
        size={size}
        color={isActive ? color : undefined}
        isFilled={isActive}
        onPress={handlePress}
      />
    </Animated.View>
  );
}
