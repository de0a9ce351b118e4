import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toaster } from 'sonner-native';

import {
  createThemedStyles,
  MIN_TOUCH_TARGET,
  radii,
  shadows,
  spacing,
  typography,
  useTheme,
} from '@/theme';

/** Displays the toasts sent with `toast` from sonner-native, clear of the keyboard and tab bar. */
export function AppToaster() {
  const styles = useStyles();
  const { isDark } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Toaster
      position="top-center"
      offset={insets.top + spacing.sm}
      visibleToasts={2}
      // The toast has the opposite theme's background, so its icons need that theme's colours.
      theme={isDark ? 'light' : 'dark'}
      toastOptions={{
        style: styles.toast,
        toastContentStyle: styles.content,
        textContainerStyle: styles.textContainer,
        titleStyle: styles.title,
        descriptionStyle: styles.description,
        buttonsStyle: styles.buttons,
        actionButtonStyle: styles.action,
        actionButtonTextStyle: styles.actionLabel,
      }}
    />
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  toast: {
    paddingVertical: spacing.xs,
    borderRadius: radii.compactCard,
    backgroundColor: colors.foregroundStrong,
    boxShadow: shadows.floating,
  },
  content: { alignItems: 'center', gap: spacing.gap },
  textContainer: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  title: {
    ...typography.label,
    flex: 1,
    paddingVertical: spacing.sm,
    fontWeight: 'normal',
    color: colors.screenBackground,
  },
  description: { ...typography.bodySmall, flex: 1, color: colors.screenBackground },
  buttons: { marginTop: 0 },
  action: {
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderWidth: 0,
    backgroundColor: 'transparent',
  },
  actionLabel: {
    ...typography.subtitle,
    fontWeight: 'normal',
    color: isDark ? colors.inverseActionForeground : colors.premiumBackground,
  },
}));
