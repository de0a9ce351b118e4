import { useEffect, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { createThemedStyles, durations, MAX_CONTROL_FONT_SCALE, spacing, useTheme } from '@/theme';

import { CODE_LENGTH, extractCode } from './signInCode';

const SHAKE_OFFSETS = [-8, 8, -5, 5, 0];

interface CodeInputProps {
  value: string;
  onChange: (code: string) => void;
  isInvalid: boolean;
}

/** One transparent input over the digit boxes, so that paste and autofill work as in any field. */
export function CodeInput({ value, onChange, isInvalid }: CodeInputProps) {
  const styles = useStyles();
  const { isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const offset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  useEffect(() => {
    if (!isInvalid) return;
    const timing = { duration: durations.shake / SHAKE_OFFSETS.length };
    offset.set(withSequence(...SHAKE_OFFSETS.map((target) => withTiming(target, timing))));
  }, [isInvalid, offset]);

  return (
    <Animated.View style={shakeStyle}>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              isFocused && index === value.length && styles.activeBox,
              isInvalid && styles.invalidBox,
            ]}
          >
            <AppText variant="titleLarge" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
              {value[index]}
            </AppText>
          </View>
        ))}
      </View>
      <TextInput
        autoFocus
        caretHidden
        aria-label={`${CODE_LENGTH}-digit code`}
        inputMode="numeric"
        autoComplete="one-time-code"
        keyboardAppearance={isDark ? 'dark' : 'light'}
        selectionColor="transparent"
        value={value}
        onChangeText={(text) => onChange(extractCode(text, value))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    height: 62,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 18,
    borderWidth: 1.5,
    borderColor: colors.inputOutline,
    backgroundColor: colors.cardBackground,
  },
  activeBox: { borderWidth: 2.5, borderColor: colors.progressForeground },
  invalidBox: { borderWidth: 2, borderColor: colors.dangerForeground },
  // iOS ignores touches on views with an opacity of 0.01 or less.
  input: { ...StyleSheet.absoluteFill, color: 'transparent', fontSize: 1, opacity: 0.02 },
}));
