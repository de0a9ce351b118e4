import { StyleSheet, Text, View } from 'react-native';

import { fontFamilies } from '@/theme';

import type { TitleBox } from './formats';
import { layoutTitle, TITLE_LINE_HEIGHT } from './layoutTitle';

interface CoverTitleProps {
  title: string;
  subtitle?: string | null;
  box: TitleBox;
  /** Points per unit of `box`. */
  scale: number;
  color: string;
}

export function CoverTitle({ title, subtitle, box, scale, color }: CoverTitleProps) {
  const { fontSize, maxLineCount } = layoutTitle(title, box);
  const titleSize = fontSize * scale;
  // The padding keeps ascenders and descenders inside the tight line height from being clipped.
  const titleMetrics = {
    fontSize: titleSize,
    lineHeight: titleSize * TITLE_LINE_HEIGHT,
    paddingVertical: titleSize * 0.1,
  };
  return (
    <View
      style={[
        styles.container,
        { left: box.x * scale, top: (box.y - 2) * scale, width: box.width * scale },
      ]}
    >
      <Text
        allowFontScaling={false}
        numberOfLines={maxLineCount}
        style={[styles.title, titleMetrics, { color }]}
      >
        {title}
      </Text>
      {subtitle ? (
        <Text
          allowFontScaling={false}
          numberOfLines={1}
          style={[styles.subtitle, { color, fontSize: 7.5 * scale, marginTop: 2 * scale }]}
        >
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute' },
  title: { fontFamily: fontFamilies.coverTitle },
  subtitle: { fontFamily: fontFamilies.extraBold, letterSpacing: 0.5, textTransform: 'uppercase' },
});
