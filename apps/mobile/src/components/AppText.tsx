import { Text, type TextProps } from 'react-native';

import { fontFamilies, typography, useTheme, type ColorName, type TextVariant } from '@/theme';

const DEFAULT_COLORS: Partial<Record<TextVariant, ColorName>> = {
  bodyLarge: 'foregroundDefault',
  bodyMedium: 'foregroundDefault',
  bodySmall: 'foregroundDefault',
  caption: 'foregroundSubtle',
  overline: 'foregroundSubtle',
};

/** As on iOS and Android, headings grow less than body text, so that their words fit on a line. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.2,
  titleLarge: 1.3,
  titleMedium: 1.5,
};

interface AppTextProps extends TextProps {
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
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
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
