import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { createThemedStyles, MIN_TOUCH_TARGET, playHaptic, radii, spacing } from '@/theme';

import { Icon } from './Icon';

const MOVE_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

interface ReorderableListProps<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  /** Names the item in the accessibility label of its drag handle. */
  getLabel: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactNode;
  onReorder: (items: Item[]) => void;
  /** The enclosing scroll view, which then scrolls when a row is dragged to its edge. */
  scrollRef?: AnimatedRef<Animated.ScrollView>;
}

export function ReorderableList<Item>({
  items,
  getKey,
  getLabel,
  renderItem,
  onReorder,
  scrollRef,
}: ReorderableListProps<Item>) {
  const styles = useStyles();

  function moveItem(fromIndex: number, toIndex: number) {
    if (toIndex === fromIndex || toIndex < 0 || toIndex >= items.length) return;
    const reorderedItems = [...items];
    reorderedItems.splice(toIndex, 0, ...reorderedItems.splice(fromIndex, 1));
    onReorder(reorderedItems);
  }

  return (
    <Sortable.Grid
      customHandle
      data={[...items]}
      keyExtractor={getKey}
      rowGap={6}
      overDrag="vertical"
      activeItemScale={1.02}
      dragActivationDelay={0}
      scrollableRef={scrollRef}
      onDragStart={() => playHaptic('medium')}
      onDragEnd={({ fromIndex, toIndex }) => moveItem(fromIndex, toIndex)}
      renderItem={({ item, index }) => (
        <View style={styles.row}>
          <Sortable.Handle>
            <View
              accessible
              role="button"
              aria-label={`Reorder ${getLabel(item)}`}
              accessibilityActions={MOVE_ACTIONS}
              onAccessibilityAction={({ nativeEvent }) =>
                moveItem(index, nativeEvent.actionName === 'moveUp' ? index - 1 : index + 1)
              }
              style={styles.handle}
            >
              <Icon icon={GripVertical} size={18} color="foregroundSubtle" />
            </View>
          </Sortable.Handle>
          <View style={styles.content}>{renderItem(item, index)}</View>
        </View>
      )}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.md,
    borderRadius: radii.compactCard,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.cardBackground,
  },
  handle: { width: MIN_TOUCH_TARGET, height: 52, alignItems: 'center', justifyContent: 'center' },
  content: { flex: 1 },
}));
