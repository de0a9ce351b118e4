import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  View,
  type ScrollViewProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, spacing, useTheme } from '@/theme';

interface ScreenProps {
  children: ReactNode;
  /** Fixed above the content. */
  header?: ReactNode;
  /** Fixed below the content, on a bar that stays above the keyboard. */
  footer?: ReactNode;
  /** Fixed between the content and the footer or bottom edge, such as the mini player. */
  accessory?: ReactNode;
  /** Wraps the content in a scroll view with the screen margin. */
  isScrollable?: boolean;
  /** The safe-area edges to keep clear. The tab bar covers the bottom edge of tab screens. */
  edges?: readonly ('top' | 'bottom')[];
  /** A hex colour that fades out from the top of the screen. */
  tint?: string;
  refreshControl?: ScrollViewProps['refreshControl'];
  style?: StyleProp<ViewStyle>;
  contentStyle?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Screen(props: ScreenProps) {
  const {
    children,
    header,
    footer,
    accessory,
    isScrollable,
    edges = ['top', 'bottom'],
    tint,
    contentStyle,
  } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const topInset = edges.includes('top') ? insets.top : 0;
  const bottomInset = edges.includes('bottom') ? insets.bottom : 0;
  const accessoryInset = footer ? 0 : bottomInset;
  const contentInset = accessory ? 0 : accessoryInset;

  return (
    // Android draws edge to edge and does not resize for the keyboard, so it needs padding too.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      testID={props.testID}
      style={[styles.screen, { paddingTop: topInset }, props.style]}
    >
      {tint ? (
        <LinearGradient colors={[tint, colors.screenBackground]} style={styles.tint} />
      ) : null}
      {header}
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          refreshControl={props.refreshControl}
          contentContainerStyle={[
            styles.scrollContent,
            { paddingBottom: contentInset + spacing.lg },
            contentStyle,
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.content, { paddingBottom: contentInset }, contentStyle]}>
          {children}
        </View>
      )}
      {accessory ? <View style={{ paddingBottom: accessoryInset }}>{accessory}</View> : null}
      {footer ? (
        <View style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}>{footer}</View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.screenBackground },
  tint: { position: 'absolute', top: 0, right: 0, left: 0, height: 420 },
  content: { flex: 1 },
  scrollContent: { flexGrow: 1, paddingHorizontal: spacing.lg },
  footer: {
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.outline,
    backgroundColor: colors.cardBackground,
  },
}));
