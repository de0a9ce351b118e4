import { useEffect, useRef, useState } from 'react';
import { ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles, MAX_CONTROL_FONT_SCALE, radii, spacing, useIsNarrow } from '@/theme';

import { AppText } from './AppText';
import { Icon, type LucideIcon } from './Icon';
import { Touchable } from './Touchable';

const TRACK_PADDING = 3;
/** The width of the previous tab that stays in view beside the selected one. */
const SCROLL_MARGIN = 48;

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
  const isNarrow = useIsNarrow();
  const scrollRef = useRef<ScrollView>(null);
  const [offsetsByValue, setOffsetsByValue] = useState<Partial<Record<Value, number>>>({});
  const selectedOffset = offsetsByValue[value] ?? 0;

  useEffect(() => {
    scrollRef.current?.scrollTo({
      x: Math.max(selectedOffset - SCROLL_MARGIN, 0),
      animated: false,
    });
  }, [selectedOffset]);

  return (
    <View role="tablist" style={[styles.track, style]}>
      <ScrollView
        ref={scrollRef}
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
              onLayout={({ nativeEvent: { layout } }) =>
                setOffsetsByValue((offsets) => ({ ...offsets, [option.value]: layout.x }))
              }
              style={[
                styles.segment,
                isNarrow && styles.paddedSegment,
                isSelected && styles.selected,
              ]}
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
  paddedSegment: { paddingHorizontal: 6 },
  selected: { backgroundColor: colors.controlThumb, boxShadow: '0 1px 3px rgba(0, 0, 0, 0.12)' },
}));
