import InfinityIcon from 'lucide-react-native/icons/infinity';
import Route from 'lucide-react-native/icons/route';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { ListGroup } from '@/components/ListGroup';
import { RaisedButton } from '@/components/RaisedButton';
import { SettingsRow } from '@/components/SettingsRow';
import { Sheet } from '@/components/Sheet';
import { Touchable } from '@/components/Touchable';
import { openPaywall } from '@/features/navigation/openPaywall';
import {
  createThemedStyles,
  getHitSlop,
  MAX_CONTROL_FONT_SCALE,
  radii,
  spacing,
  useIsNarrow,
} from '@/theme';

import { useFreeQuota } from './hooks';

const HEIGHT = 40;

export function QuotaIndicator() {
  const styles = useStyles();
  const quota = useFreeQuota();
  const isNarrow = useIsNarrow();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!quota) {
    return (
      <View>
        <Badge label="Unlimited" tone="premium" icon={InfinityIcon} />
      </View>
    );
  }

  const { questionsRemaining, questionLimit, roadmapsRemaining, roadmapLimit } = quota;
  const questionsText = `${questionsRemaining} of ${questionLimit} left`;

  function showPaywall() {
    setIsSheetOpen(false);
    openPaywall('question_limit');
  }

  return (
    <>
      <Touchable
        testID="quota-indicator"
        aria-label={`Free questions: ${questionsText} today. Resets at ${quota.resetTimeText}`}
        hitSlop={getHitSlop(HEIGHT)}
        onPress={() => setIsSheetOpen(true)}
        style={styles.pill}
      >
        <View style={styles.bars}>
          {Array.from({ length: questionLimit }, (_, index) => (
            <View
              key={index}
              style={[styles.bar, index < questionsRemaining && styles.filledBar]}
            />
          ))}
        </View>
        <AppText variant="controlLabel" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
          {isNarrow ? `${questionsRemaining} left` : `${questionsText} today`}
        </AppText>
      </Touchable>
      <Sheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} title="Free every day">
        <ListGroup>
          <SettingsRow icon={Sparkles} label="Questions" value={questionsText} />
          <SettingsRow
            icon={Route}
            label="Roadmaps"
            value={`${roadmapsRemaining} of ${roadmapLimit} left`}
          />
        </ListGroup>
        <AppText style={styles.explanation}>
          Both reset at {quota.resetTimeText}. Shorter, Deeper and More specific each count as a
          question. If we find nothing, it doesn’t count.
        </AppText>
        <RaisedButton label="Go unlimited" onPress={showPaywall} />
      </Sheet>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pill: {
    minHeight: HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.cardBackground,
  },
  bars: { flexDirection: 'row', gap: 3 },
  bar: { width: 5, height: 14, borderRadius: radii.full, backgroundColor: colors.outline },
  filledBar: { backgroundColor: colors.progressForeground },
  explanation: { paddingHorizontal: spacing.xs },
}));
