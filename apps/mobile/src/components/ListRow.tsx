import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { durations, spacing, useIsNarrow, type ColorName, type TextVariant } from '@/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  titleVariant?: TextVariant;
  titleColor?: ColorName;
  maxTitleLines?: number;
  subtitle?: ReactNode;
  leading?: ReactNode;
  /** Decoration inside the row's touch target, such as a chevron. */
  accessory?: ReactNode;
  /** Controls beside the row's touch target, which screen readers reach separately. */
  trailing?: ReactNode;
  /** Shown below the subtitle. */
  children?: ReactNode;
  onPress?: () => void;
  onLongPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function ListRow(props: ListRowProps) {
  const { title, titleVariant = 'label', titleColor, subtitle, onPress, onLongPress } = props;
  const maxLines = useIsNarrow() ? 3 : 2;
  const content = (
    <>
      {props.leading}
      <View style={styles.text}>
        <AppText
          variant={titleVariant}
          color={titleColor ?? 'foregroundStrong'}
          numberOfLines={props.maxTitleLines ?? maxLines}
        >
          {title}
        </AppText>
        {typeof subtitle === 'string'
          ? subtitle !== '' && (
              <AppText variant="caption" numberOfLines={maxLines}>
                {subtitle}
              </AppText>
            )
          : subtitle}
        {props.children}
      </View>
      {props.accessory}
    </>
  );

  return (
    <View testID={props.testID} style={[styles.row, props.style]}>
      {onPress || onLongPress ? (
        <Touchable
          aria-label={props.accessibilityLabel}
          onPress={() => onPress?.()}
          onLongPress={onLongPress}
          delayLongPress={durations.longPress}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {props.trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  content: {
    flex: 1,
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.gap,
  },
  text: { flex: 1, gap: 2 },
});
