import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { CONTENT_TYPES, type ContentType } from '@/components/contentTypes';
import { MAX_CONTROL_FONT_SCALE, radii, useTheme } from '@/theme';

export const CITATION_BADGE_SIZE = 20;

export function CitationBadge({ number, type }: { number: number; type: ContentType }) {
  const { colors } = useTheme();
  const { foreground, background } = CONTENT_TYPES[type];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <AppText
        variant="caption"
        weight="extraBold"
        color={foreground}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      >
        {number}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: CITATION_BADGE_SIZE,
    minHeight: CITATION_BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderRadius: radii.full,
  },
});
