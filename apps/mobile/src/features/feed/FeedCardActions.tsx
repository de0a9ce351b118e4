import EyeOff from 'lucide-react-native/icons/eye-off';
import { StyleSheet, View } from 'react-native';
import { toast } from 'sonner-native';

import type { Card } from '@/api/generated/schema';
import { IconButton } from '@/components/IconButton';
import { ToggleIconButton } from '@/components/ToggleIconButton';
import { useItemActions, useItemState } from '@/features/sync/hooks';
import { spacing } from '@/theme';

const UNDO_DURATION_MS = 6000;

interface FeedCardActionsProps {
  card: Card;
  /** Called just before the card leaves or rejoins the list. */
  onLayoutChange: () => void;
}

export function FeedCardActions({ card, onLayoutChange }: FeedCardActionsProps) {
  const { isLiked, isSaved } = useItemState(card.id);
  const { toggleLike, toggleSave, setHidden } = useItemActions(card);

  function changeHidden(isHidden: boolean) {
    onLayoutChange();
    setHidden(isHidden);
  }

  function hideCard() {
    changeHidden(true);
    const toastId = toast('Hidden from your feed', {
      duration: UNDO_DURATION_MS,
      action: {
        label: 'Undo',
        onClick: () => {
          changeHidden(false);
          toast.dismiss(toastId);
        },
      },
    });
  }

  return (
    <View style={styles.actions}>
      <ToggleIconButton
        kind="like"
        itemTitle={card.title}
        isActive={isLiked}
        onPress={toggleLike}
      />
      <ToggleIconButton
        kind="save"
        itemTitle={card.title}
        isActive={isSaved}
        onPress={toggleSave}
      />
      <IconButton icon={EyeOff} label={`Hide ${card.title}`} variant="plain" onPress={hideCard} />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.xs },
});
