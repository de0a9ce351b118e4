import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { AppText } from './AppText';
import type { LucideIcon } from './Icon';
import { IconTile } from './IconTile';
import { InlineError } from './InlineError';
import { RaisedButton } from './RaisedButton';
import { Sheet, type SheetProps } from './Sheet';

interface ConfirmSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  icon?: LucideIcon;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The sheet stays open until the caller clears `isOpen`. */
  onConfirm: () => void;
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
  isLoading?: boolean;
  error?: string | null;
  /** Shown between the message and the buttons. */
  children?: ReactNode;
}

export function ConfirmSheet(props: ConfirmSheetProps) {
  const { isOpen, onClose, icon, isDestructive, error, cancelLabel = 'Cancel' } = props;
  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      <View style={styles.text}>
        {icon && <IconTile icon={icon} tone={isDestructive ? 'danger' : 'accent'} size={52} />}
        <AppText role="heading" variant="titleLarge">
          {props.title}
        </AppText>
        <AppText>{props.message}</AppText>
      </View>
      {props.children}
      {error ? <InlineError message={error} /> : null}
      <View style={styles.buttons}>
        <RaisedButton
          variant={isDestructive ? 'danger' : 'primary'}
          label={props.confirmLabel}
          disabled={props.isConfirmDisabled}
          isLoading={props.isLoading}
          onPress={props.onConfirm}
        />
        <RaisedButton variant="secondary" label={cancelLabel} onPress={onClose} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  text: { gap: spacing.sm, paddingHorizontal: spacing.xs },
  buttons: { gap: spacing.sm, marginTop: spacing.xs },
});
