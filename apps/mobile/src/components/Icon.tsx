import type { LucideIcon } from 'lucide-react-native';

import { useTheme, type ColorName } from '@/theme';

export type { LucideIcon };

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
  strokeWidth?: number;
}

export function Icon({
  icon: Glyph,
  size = 20,
  color = 'foregroundStrong',
  isFilled,
  strokeWidth = 2,
}: IconProps) {
  const { colors } = useTheme();
  return (
    <Glyph
      size={size}
      strokeWidth={strokeWidth}
      color={colors[color]}
      fill={isFilled ? colors[color] : 'none'}
    />
  );
}
