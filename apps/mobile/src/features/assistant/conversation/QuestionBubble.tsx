import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { createThemedStyles, radii, spacing } from '@/theme';

const MAX_LINE_COUNT = 8;

export function QuestionBubble({ text, isUnsent }: { text: string; isUnsent?: boolean }) {
  const styles = useStyles();
  return (
    <View testID="question" style={[styles.bubble, isUnsent && styles.unsent]}>
      <AppText
        selectable
        variant="label"
        color={isUnsent ? 'foregroundStrong' : 'actionForeground'}
        numberOfLines={MAX_LINE_COUNT}
      >
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bubble: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.gap,
    borderRadius: radii.compactCard,
    borderBottomRightRadius: 6,
    backgroundColor: colors.actionBackground,
  },
  unsent: { backgroundColor: colors.controlBackground },
}));
