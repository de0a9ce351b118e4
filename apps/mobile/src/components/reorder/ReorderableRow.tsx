import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createThemedStyles, durations, MIN_TOUCH_TARGET, spacing } from '@/theme';

import { Icon } from '../Icon';
import { getRowShift } from './rowGeometry';
import type { RowDrag } from './useRowDrag';

const DRAGGED_SCALE = 1.02;
const MOVE_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

interface ReorderableRowProps {
  rowKey: string;
  index: number;
  label: string;
  drag: RowDrag;
  /** Called by a screen reader's actions. */
  onMove: (toIndex: number) => void;
  children: ReactNode;
}

export function ReorderableRow(props: ReorderableRowProps) {
  const { rowKey, index, label, drag, onMove, children } = props;
  const { activeMove, dragOffset } = drag;
  const styles = useStyles();
  const dragStyle = useAnimatedStyle(() => {
    const move = activeMove.get();
    const isDragged = move?.fromIndex === index;
    const timing = { duration: durations.select };
    return {
      zIndex: isDragged ? 1 : 0,
      transform: [
        { translateY: isDragged ? dragOffset.get() : withTiming(getRowShift(move, index), timing) },
        { scale: isDragged ? DRAGGED_SCALE : 1 },
      ],
    };
  });

  return (
    <Animated.View
      testID="reorderable-row"
      onLayout={({ nativeEvent }) => drag.setRowHeight(rowKey, nativeEvent.layout.height)}
      style={[styles.row, dragStyle]}
    >
      <GestureDetector gesture={drag.createGesture(index)}>
        <View
          accessible
          role="button"
          aria-label={`Reorder ${label}`}
          accessibilityActions={MOVE_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            onMove(nativeEvent.actionName === 'moveUp' ? index - 1 : index + 1)
          }
          style={styles.handle}
        >
          <Icon icon={GripVertical} size={18} color="foregroundSubtle" />
        </View>
      </GestureDetector>
      <View style={styles.content}>{children}</View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.md,
    backgroundColor: colors.cardBackground,
  },
  handle: { width: MIN_TOUCH_TARGET, height: 52, alignItems: 'center', justifyContent: 'center' },
  content: { flex: 1 },
}));
