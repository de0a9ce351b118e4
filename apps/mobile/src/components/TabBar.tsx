import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, MAX_CONTROL_FONT_SCALE, radii, spacing } from '@/theme';

import { AppText } from './AppText';
import { Icon, type LucideIcon } from './Icon';
import { Touchable } from './Touchable';

export interface TabDefinition {
  routeName: string;
  label: string;
  icon: LucideIcon;
}

interface TabBarProps extends BottomTabBarProps {
  tabs: readonly TabDefinition[];
  /** Shown above the tabs, such as the mini player. */
  accessory?: ReactNode;
}

export function TabBar({ tabs, accessory, state, navigation, insets }: TabBarProps) {
  const styles = useStyles();

  function selectTab(routeName: string) {
    const target = state.routes.find((route) => route.name === routeName)?.key;
    // Lists listen for this event to scroll to their top when their tab is pressed again.
    const event = navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(routeName);
  }

  return (
    <View style={styles.container}>
      {accessory}
      <View
        role="tablist"
        style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.xs) }]}
      >
        {tabs.map(({ routeName, label, icon }) => {
          const isSelected = state.routes[state.index]?.name === routeName;
          const color = isSelected ? 'linkForeground' : 'foregroundSubtle';
          return (
            <Touchable
              key={routeName}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              haptic="selection"
              onPress={() => selectTab(routeName)}
              style={styles.tab}
            >
              <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
                <Icon icon={icon} size={21} color={color} />
              </View>
              <AppText
                variant="caption"
                weight="bold"
                color={color}
                maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
              >
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { backgroundColor: colors.screenBackground },
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.outline,
    backgroundColor: colors.cardBackground,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  indicator: {
    width: 58,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    overflow: 'hidden',
  },
  selectedIndicator: { backgroundColor: colors.selectionBackground },
}));
