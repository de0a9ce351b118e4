import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_CONTROL_FONT_SCALE, spacing } from '@/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { navigateBack } from './navigateBack';

const NAVIGATION_BUTTONS = {
  back: { icon: ChevronLeft, label: 'Back' },
  close: { icon: X, label: 'Close' },
  collapse: { icon: ChevronDown, label: 'Close' },
};

interface ScreenHeaderProps {
  title?: string;
  /** With a navigation button the title is small and centred; without one it is large. */
  navigation?: keyof typeof NAVIGATION_BUTTONS;
  onNavigate?: () => void;
  /** Replaces the title and fills the space between the buttons. */
  children?: ReactNode;
  actions?: ReactNode;
  /** For headers over a gradient or dark artwork. */
  isInverse?: boolean;
}

export function ScreenHeader({
  title,
  navigation,
  onNavigate = navigateBack,
  children,
  actions,
  isInverse,
}: ScreenHeaderProps) {
  const sideStyle = [styles.side, navigation && !children && styles.balancedSide];
  const centeredTitleStyle = actions ? styles.titleBesideActions : styles.centeredTitle;
  return (
    <View style={styles.header}>
      {navigation && (
        <View style={sideStyle}>
          <IconButton
            {...NAVIGATION_BUTTONS[navigation]}
            variant={isInverse ? 'translucent' : 'outlined'}
            onPress={onNavigate}
          />
        </View>
      )}
      <View style={navigation && !children ? centeredTitleStyle : styles.content}>
        {children ??
          (title ? (
            <AppText
              role="heading"
              variant={navigation ? 'titleSmall' : 'titleLarge'}
              color={isInverse ? 'inverseForeground' : 'foregroundStrong'}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            >
              {title}
            </AppText>
          ) : null)}
      </View>
      <View style={[sideStyle, styles.actions]}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  side: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  balancedSide: { flexGrow: 1, flexBasis: 0, minWidth: 40 },
  actions: { justifyContent: 'flex-end' },
  content: { flex: 1 },
  centeredTitle: { maxWidth: '66%' },
  titleBesideActions: { maxWidth: '46%' },
});
