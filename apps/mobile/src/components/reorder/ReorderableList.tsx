import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii } from '@/theme';

import { ReorderableRow } from './ReorderableRow';
import { ROW_GAP } from './rowGeometry';
import { useRowDrag } from './useRowDrag';

interface ReorderableListProps<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  /** Names the item in the accessibility label of its drag handle. */
  getLabel: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactNode;
  onReorder: (items: Item[]) => void;
}

/** Rows with drag handles. Put it in a DragScrollView if it can be taller than the screen. */
export function ReorderableList<Item>(props: ReorderableListProps<Item>) {
  // Remounting removes the rows' transforms in the same frame that shows their new order.
  const [dropCount, setDropCount] = useState(0);
  return <Rows key={dropCount} {...props} onDrop={() => setDropCount(dropCount + 1)} />;
}

function Rows<Item>(props: ReorderableListProps<Item> & { onDrop: () => void }) {
  const { items, getKey, getLabel, renderItem, onReorder, onDrop } = props;
  const styles = useStyles();

  function moveItem(fromIndex: number, toIndex: number) {
    if (toIndex < 0 || toIndex >= items.length) return;
    const reorderedItems = [...items];
    reorderedItems.splice(toIndex, 0, ...reorderedItems.splice(fromIndex, 1));
    onReorder(reorderedItems);
  }

  const drag = useRowDrag(items.map(getKey), ({ fromIndex, toIndex }) => {
    moveItem(fromIndex, toIndex);
    onDrop();
  });

  return (
    <View style={styles.list}>
      {items.map((item, index) => (
        <ReorderableRow
          key={getKey(item)}
          rowKey={getKey(item)}
          index={index}
          label={getLabel(item)}
          drag={drag}
          onMove={(toIndex) => moveItem(index, toIndex)}
        >
          {renderItem(item, index)}
        </ReorderableRow>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: {
    gap: ROW_GAP,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.outline,
    overflow: 'hidden',
  },
}));
