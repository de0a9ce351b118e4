import { useEffect, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';

const RENDERED_ROW_COUNT = 30;
const ROW_HEIGHT = 100;
const VIEWPORT_HEIGHT = 200;

export const scrollToIndex = jest.fn();
export const scrollToOffset = jest.fn();

/** Replaces FlashList, which measures native views, with a window of rows of equal height. */
export function FlashList({
  ref,
  data,
  renderItem,
  initialScrollIndex = 0,
  ListHeaderComponent,
  ListFooterComponent,
  onLoad,
  ...viewProps
}) {
  const offsetRef = useRef(0);
  useImperativeHandle(ref, () => ({
    scrollToIndex,
    scrollToOffset,
    getAbsoluteLastScrollOffset: () => offsetRef.current,
    getFirstItemOffset: () => 0,
    getWindowSize: () => ({ height: VIEWPORT_HEIGHT }),
    getLayout: (index) => ({ y: index * ROW_HEIGHT, height: ROW_HEIGHT }),
  }));
  useEffect(() => onLoad?.(), [onLoad]);
  return (
    <View
      testID={viewProps.testID}
      onEndReached={viewProps.onEndReached}
      onScrollBeginDrag={viewProps.onScrollBeginDrag}
      onScroll={(event) => {
        offsetRef.current = event.nativeEvent.contentOffset.y;
        viewProps.onScroll?.(event);
      }}
    >
      {ListHeaderComponent}
      {data
        .slice(initialScrollIndex, initialScrollIndex + RENDERED_ROW_COUNT)
        .map((item, offset) => (
          <View key={offset}>{renderItem({ item, index: initialScrollIndex + offset })}</View>
        ))}
      {ListFooterComponent}
    </View>
  );
}
