import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import type { Topic } from '@/api/generated/schema';
import { AppText } from '@/components/AppText';
import { IconTile } from '@/components/IconTile';
import { TopicArt } from '@/components/TopicArt';
import { Touchable } from '@/components/Touchable';
import { createThemedStyles, MAX_CONTROL_FONT_SCALE, radii, spacing } from '@/theme';

interface TopicOptionProps {
  topic: Topic;
  width: number;
  isSelected: boolean;
  onPress: () => void;
}

export function TopicOption({ topic, width, isSelected, onPress }: TopicOptionProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-label={topic.name}
      aria-checked={isSelected}
      haptic="selection"
      onPress={onPress}
      style={[styles.option, isSelected && styles.selected, { width }]}
    >
      <TopicArt topicId={topic.id} aspectRatio={4 / 3} style={styles.art} />
      {isSelected && (
        <View style={styles.mark}>
          <IconTile icon={Check} tone="action" size={24} isRound />
        </View>
      )}
      <View style={styles.caption}>
        <AppText
          variant="controlLabel"
          align="center"
          color={isSelected ? 'actionForeground' : 'foregroundStrong'}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        >
          {topic.name}
        </AppText>
      </View>
    </Touchable>
  );
}

const BORDER_WIDTH = 2;

const useStyles = createThemedStyles(({ colors }) => ({
  option: {
    borderRadius: radii.compactCard,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.outline,
    backgroundColor: colors.cardBackground,
    boxShadow: `0 3px 0 ${colors.outline}`,
  },
  selected: {
    borderColor: colors.actionBackground,
    backgroundColor: colors.actionBackground,
    boxShadow: `0 3px 0 ${colors.actionShadow}`,
  },
  art: {
    borderTopLeftRadius: radii.compactCard - BORDER_WIDTH,
    borderTopRightRadius: radii.compactCard - BORDER_WIDTH,
  },
  mark: {
    position: 'absolute',
    top: 5,
    right: 5,
    borderRadius: radii.full,
    borderWidth: 1.5,
    borderColor: colors.cardBackground,
  },
  caption: {
    flexGrow: 1,
    minHeight: 36,
    justifyContent: 'center',
    paddingVertical: spacing.xs / 2,
  },
}));
