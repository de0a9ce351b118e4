import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useContext, useState, type ReactNode } from 'react';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';

import { createThemedStyles, fontFamilies, spacing, useTheme, type ColorName } from '@/theme';

import { AppText } from './AppText';
import { Icon, type LucideIcon } from './Icon';
import { InlineError } from './InlineError';
import { IsInSheetContext } from './Sheet';

const HEIGHT = 52;

const VARIANTS = {
  default: {
    background: 'cardBackground',
    text: 'foregroundStrong',
    hint: 'foregroundSubtle',
    outline: 'inputOutline',
    focusOutline: 'progressForeground',
  },
  inverse: {
    background: 'inverseControlBackground',
    text: 'inverseForeground',
    hint: 'inverseForegroundSubtle',
    outline: 'inverseOutline',
    focusOutline: 'inverseForeground',
  },
} as const satisfies Record<string, Record<string, ColorName>>;

interface FormInputProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Leaves `label` to screen readers only. */
  isLabelHidden?: boolean;
  error?: string | null;
  icon?: LucideIcon;
  trailing?: ReactNode;
  variant?: keyof typeof VARIANTS;
  style?: StyleProp<ViewStyle>;
}

export function FormInput({
  label,
  isLabelHidden,
  error,
  icon,
  trailing,
  variant = 'default',
  style,
  ...inputProps
}: FormInputProps) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  // A sheet follows the keyboard only for its own input component.
  const Input = useContext(IsInSheetContext) ? BottomSheetTextInput : TextInput;
  const { background, text, hint, outline, focusOutline } = VARIANTS[variant];
  const validOutline = isFocused ? focusOutline : outline;
  const fieldColors = {
    backgroundColor: colors[background],
    borderColor: colors[error ? 'dangerForeground' : validOutline],
  };

  return (
    <View style={[styles.container, style]}>
      {!isLabelHidden && (
        <AppText variant="label" color={text}>
          {label}
        </AppText>
      )}
      <View style={[styles.field, fieldColors, trailing ? styles.fieldWithTrailing : null]}>
        {icon && <Icon icon={icon} size={18} color={hint} />}
        <Input
          aria-label={label}
          placeholderTextColor={colors[hint]}
          selectionColor={colors.inverseOutline}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          style={[styles.input, { color: colors[text] }, inputProps.multiline && styles.multiline]}
        />
        {trailing}
      </View>
      {error ? <InlineError message={error} /> : null}
    </View>
  );
}

const useStyles = createThemedStyles(() => ({
  container: { gap: spacing.sm },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.lg,
    borderRadius: HEIGHT / 2,
    borderWidth: 1.5,
  },
  fieldWithTrailing: { paddingRight: 5 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: HEIGHT - 3,
    padding: 0,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
    // The field's border shows focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 88,
    maxHeight: 200,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
}));
