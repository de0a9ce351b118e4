import { Text, type TextProps } from 'react-native';

import { fontFamilies, typography, useTheme, type ColorName, type TextVariant } from '@/theme';

const DEFAULT_COLORS: Partial<Record<TextVariant, ColorName>> = {
  bodyLarge: 'foregroundDefault',
  bodyMedium: 'foregroundDefault',
  bodySmall: 'foregroundDefault',
  caption: 'foregroundSubtle',
  overline: 'foregroundSubtle',
};

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Each weight is a separate font file, so `fontWeight` has no effect on a phone. */
  weight?: 'regular' | 'italic' | 'semiBold' | 'bold' | 'extraBold';
  align?: 'left' | 'center' | 'right';
}

export function AppText({
  variant = 'bodyMedium',
  color,
  weight,
  align,
  style,
  ...textProps
}: AppTextProps) {
  const { colors } = useTheme();
  return (
    <Text
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color ?? DEFAULT_COLORS[variant] ?? 'foregroundStrong'] },
        weight && { fontFamily: fontFamilies[weight] },
        align && { textAlign: align },
        style,
      ]}
    />
  );
}
