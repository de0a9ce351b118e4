import Crosshair from 'lucide-react-native/icons/crosshair';
import Layers from 'lucide-react-native/icons/layers';
import Minimize from 'lucide-react-native/icons/minimize-2';
import Route from 'lucide-react-native/icons/route';
import { useState } from 'react';
import { View } from 'react-native';

import type { Message } from '@/api/generated/schema';
import { AppText } from '@/components/AppText';
import { Icon, type LucideIcon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { createThemedStyles, MAX_CONTROL_FONT_SCALE, radii, spacing } from '@/theme';

import { selectIsSending } from '../assistantSlice';
import { buildAnswerRoadmap, narrowAnswer, refineAnswer } from '../assistantThunks';
import { PromptSheet } from '../PromptSheet';

export function RefinementToolbar({ message }: { message: Message }) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasAspects = message.aspects.length > 0;

  return (
    <View style={styles.toolbar}>
      <RefinementButton
        icon={Minimize}
        label="Shorter"
        disabled={!message.canShorten}
        onPress={() => void dispatch(refineAnswer(message.id, 'shorter'))}
      />
      <RefinementButton
        icon={Layers}
        label="Deeper"
        disabled={!message.canDeepen}
        onPress={() => void dispatch(refineAnswer(message.id, 'deeper'))}
      />
      <RefinementButton
        icon={Crosshair}
        label="More specific"
        onPress={() => setIsSheetOpen(true)}
      />
      <RefinementButton
        icon={Route}
        label="Roadmap"
        isAccented
        onPress={() => void dispatch(buildAnswerRoadmap(message.id))}
      />
      <PromptSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title="Get more specific"
        description={
          hasAspects
            ? 'Pick an angle from the sources, or name your own.'
            : 'Name the part you want to know more about.'
        }
        options={message.aspects}
        inputLabel="Focus on…"
        submitLabel="Refine answer"
        onSubmit={(aspect) => void dispatch(narrowAnswer(message.id, aspect))}
      />
    </View>
  );
}

interface RefinementButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  disabled?: boolean;
  isAccented?: boolean;
}

function RefinementButton({ icon, label, onPress, disabled, isAccented }: RefinementButtonProps) {
  const styles = useStyles();
  const isSending = useAppSelector(selectIsSending);
  return (
    <Touchable
      haptic="light"
      disabled={disabled || isSending}
      onPress={onPress}
      style={[styles.button, isAccented && styles.accented]}
    >
      <Icon icon={icon} size={18} color="linkForeground" />
      <AppText
        variant="controlLabel"
        color={isAccented ? 'linkForeground' : 'foregroundStrong'}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toolbar: { flexDirection: 'row', flexWrap: 'wrap', gap: 5 },
  button: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.gap,
    paddingBottom: spacing.sm,
    borderRadius: radii.compactCard,
    borderWidth: 1,
    borderBottomWidth: 4,
    borderColor: colors.outline,
    backgroundColor: colors.cardBackground,
  },
  accented: { backgroundColor: colors.selectionBackground },
}));
