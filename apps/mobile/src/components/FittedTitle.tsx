import { useWindowDimensions } from 'react-native';

import { spacing, typography } from '@/theme';

import { AppText } from './AppText';

const VARIANTS = ['display', 'titleLarge', 'titleMedium', 'titleSmall'] as const;
/** The heading font's mean character width divided by its size, allowing for ragged line ends. */
const CHARACTER_WIDTH_RATIO = 0.55;
/** A title that would need more lines uses a smaller variant. It is never truncated. */
const TARGET_LINE_COUNT = 2;

interface FittedTitleProps {
  title: string;
  maxVariant: (typeof VARIANTS)[number];
  align?: 'center';
  /** The width beside the title, apart from the screen margins. */
  inset?: number;
}

/** A screen's heading, at the largest variant that suits its length and the system text size. */
export function FittedTitle({ title, maxVariant, inset = 0, align }: FittedTitleProps) {
  const { width, fontScale } = useWindowDimensions();
  const totalWidth = (width - 2 * spacing.lg - inset) * TARGET_LINE_COUNT;
  const maxFontSize = totalWidth / (title.length * CHARACTER_WIDTH_RATIO * fontScale);
  const variant = VARIANTS.slice(VARIANTS.indexOf(maxVariant)).find(
    (candidate) => typography[candidate].fontSize <= maxFontSize,
  );
  return (
    <AppText role="heading" variant={variant ?? 'titleSmall'} align={align}>
      {title}
    </AppText>
  );
}
