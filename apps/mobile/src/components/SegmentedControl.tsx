import { ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles, MAX_CONTROL_FONT_SCALE, radii, spacing } from '@/theme';

import { AppText } from './AppText';
import { Icon, type LucideIcon } from './Icon';
import { Touchable } from './Touchable';

const TRACK_PADDING = 3;

export interface SegmentOption<Value> {
  value: Value;
  label: string;
  icon?: LucideIcon;
}

interface SegmentedControlProps<Value> {
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

/** In-screen tabs. They scroll sideways when the labels do not fit. */
export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.track, style]}>
      <ScrollView
        horizontal
        bounces={false}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.segments}
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          const color = isSelected ? 'foregroundStrong' : 'foregroundDefault';
          return (
            <Touchable
              key={option.value}
              role="tab"
              aria-selected={isSelected}
              haptic="selection"
              hitSlop={{ top: TRACK_PADDING, bottom: TRACK_PADDING }}
              onPress={() => onChange(option.value)}
              style={[styles.segment, isSelected && styles.selected]}
            >
              {option.icon && <Icon icon={option.icon} size={16} color={color} />}
              <AppText
                variant="controlLabel"
                color={color}
                maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
              >
                {option.label}
              </AppText>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    borderRadius: radii.full,
    backgroundColor: colors.controlBackground,
    overflow: 'hidden',
  },
  segments: { flexGrow: 1, padding: TRACK_PADDING },
  segment: {
    flexGrow: 1,
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
  },
  selected: { backgroundColor: colors.controlThumb, boxShadow: '0 1px 3px rgba(0, 0, 0, 0.12)' },
}));
