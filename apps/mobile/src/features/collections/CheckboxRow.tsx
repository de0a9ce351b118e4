import Circle from 'lucide-react-native/icons/circle';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Touchable } from '@/components/Touchable';
import { spacing } from '@/theme';

const MARK_SIZE = 26;

interface CheckboxRowProps {
  label: string;
  isChecked: boolean;
  onPress: () => void;
  children: ReactNode;
}

export function CheckboxRow({ label, isChecked, onPress, children }: CheckboxRowProps) {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      haptic="selection"
      onPress={() => onPress()}
      style={styles.row}
    >
      <View style={styles.content}>{children}</View>
      {isChecked ? (
        <IconTile icon={Check} tone="action" size={MARK_SIZE} isRound />
      ) : (
        <Icon icon={Circle} size={MARK_SIZE} color="inputOutline" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  content: { flex: 1 },
});
