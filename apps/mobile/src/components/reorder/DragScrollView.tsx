import { createContext, useCallback, useImperativeHandle, useRef, type Ref } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

const EDGE_HEIGHT = 64;
const MAX_STEP_DISTANCE = 12;

/** Scrolls one step if `pointerY`, a window coordinate, is near an edge. Returns the distance. */
type ScrollStep = (pointerY: number) => number;

/** Call the value when a drag starts. Without a DragScrollView, nothing scrolls. */
export const CreateScrollStepContext = createContext<() => ScrollStep>(() => () => 0);

/** From 0 at EDGE_HEIGHT inside the edge to 1 at the edge and beyond it. */
function getEdgeProximity(distance: number): number {
  return Math.min(1, Math.max(0, 1 - distance / EDGE_HEIGHT));
}

type DragScrollViewProps = Pick<ScrollViewProps, 'children' | 'contentContainerStyle'> & {
  ref?: Ref<ScrollView | null>;
};

/** A scroll view that scrolls when a row of a ReorderableList inside it is dragged to an edge. */
export function DragScrollView({ ref, ...scrollViewProps }: DragScrollViewProps) {
  const scrollRef = useRef<ScrollView>(null);
  const offsetRef = useRef(0);
  const contentHeightRef = useRef(0);
  useImperativeHandle<ScrollView | null, ScrollView | null>(ref, () => scrollRef.current);

  const createScrollStep = useCallback((): ScrollStep => {
    // Tracked here because scroll events arrive later than the next step.
    let offset = offsetRef.current;
    let viewport: { top: number; height: number } | undefined;
    scrollRef.current?.getNativeScrollRef()?.measureInWindow((_left, top, _width, height) => {
      viewport = { top, height };
    });

    return (pointerY) => {
      if (!viewport) return 0;
      const { top, height } = viewport;
      const speed = getEdgeProximity(top + height - pointerY) - getEdgeProximity(pointerY - top);
      if (speed === 0) return 0;
      const previousOffset = offset;
      const maxOffset = contentHeightRef.current - height;
      offset = Math.max(0, Math.min(maxOffset, offset + speed * MAX_STEP_DISTANCE));
      scrollRef.current?.scrollTo({ y: offset, animated: false });
      return offset - previousOffset;
    };
  }, []);

  return (
    <CreateScrollStepContext value={createScrollStep}>
      <ScrollView
        {...scrollViewProps}
        ref={scrollRef}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => (offsetRef.current = nativeEvent.contentOffset.y)}
        onContentSizeChange={(_width, height) => (contentHeightRef.current = height)}
      />
    </CreateScrollStepContext>
  );
}
