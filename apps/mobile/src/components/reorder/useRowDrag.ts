import { use, useCallback, useEffect, useRef } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { playHaptic } from '@/theme';

import { CreateScrollStepContext } from './DragScrollView';
import { clampDragOffset, computeRowMove, type RowMove } from './rowGeometry';

const SCROLL_INTERVAL_MS = 16;
/** Less than the distance at which the enclosing scroll view takes over a touch. */
const ACTIVATION_DISTANCE = 2;

interface DragSession {
  rowHeights: number[];
  move: RowMove;
  pointerY: number;
  /** The distance from the row's position in the list, including scrolling. */
  offset: number;
  scrollTimer?: ReturnType<typeof setInterval>;
}

export type RowDrag = ReturnType<typeof useRowDrag>;

/** Tracks a drag without rendering. After `onDrop`, the shared values keep their last state. */
export function useRowDrag(rowKeys: readonly string[], onDrop: (move: RowMove) => void) {
  const createScrollStep = use(CreateScrollStepContext);
  const activeMove = useSharedValue<RowMove | null>(null);
  const dragOffset = useSharedValue(0);
  const heightsByKeyRef = useRef(new Map<string, number>());
  const sessionRef = useRef<DragSession>(null);

  const cancelDrag = useCallback(() => {
    if (!sessionRef.current) return;
    clearInterval(sessionRef.current.scrollTimer);
    sessionRef.current = null;
    activeMove.set(null);
  }, [activeMove]);

  // A session's indices are invalid once the rows change, such as when the queue advances.
  const rowOrder = rowKeys.join();
  useEffect(() => cancelDrag, [cancelDrag, rowOrder]);

  function moveRow(session: DragSession, distance: number) {
    const { rowHeights, move } = session;
    session.offset += distance;
    dragOffset.set(clampDragOffset(rowHeights, move.fromIndex, session.offset));
    session.move = computeRowMove(rowHeights, move.fromIndex, session.offset);
    if (session.move.toIndex === move.toIndex) return;
    activeMove.set(session.move);
    playHaptic('selection');
  }

  function startDrag(fromIndex: number, pointerY: number) {
    if (sessionRef.current) return;
    const rowHeights = rowKeys.map((key) => heightsByKeyRef.current.get(key) ?? 0);
    const move = computeRowMove(rowHeights, fromIndex, 0);
    const session: DragSession = { rowHeights, move, pointerY, offset: 0 };
    const scrollStep = createScrollStep();
    session.scrollTimer = setInterval(() => {
      const isInsideList =
        clampDragOffset(rowHeights, fromIndex, session.offset) === session.offset;
      if (isInsideList) moveRow(session, scrollStep(session.pointerY));
    }, SCROLL_INTERVAL_MS);
    sessionRef.current = session;
    dragOffset.set(0);
    activeMove.set(move);
    playHaptic('medium');
  }

  function updateDrag(fromIndex: number, pointerY: number) {
    const session = sessionRef.current;
    if (session?.move.fromIndex !== fromIndex) return;
    moveRow(session, pointerY - session.pointerY);
    session.pointerY = pointerY;
  }

  function endDrag(fromIndex: number, isSuccessful: boolean) {
    const session = sessionRef.current;
    if (session?.move.fromIndex !== fromIndex) return;
    if (!isSuccessful || session.move.toIndex === fromIndex) return cancelDrag();
    clearInterval(session.scrollTimer);
    sessionRef.current = null;
    onDrop(session.move);
  }

  return {
    activeMove,
    dragOffset,
    setRowHeight: (key: string, height: number) => void heightsByKeyRef.current.set(key, height),
    // Each callback names its row, so that a second finger on another handle is ignored.
    createGesture: (index: number) =>
      Gesture.Pan()
        .runOnJS(true)
        .withTestId(`drag-row-${index}`)
        .activeOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .onStart(({ absoluteY }) => startDrag(index, absoluteY))
        .onUpdate(({ absoluteY }) => updateDrag(index, absoluteY))
        .onEnd((_event, isSuccessful) => endDrag(index, isSuccessful)),
  };
}
