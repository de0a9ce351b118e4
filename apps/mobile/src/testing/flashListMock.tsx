import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';

const RENDERED_ROW_COUNT = 30;

export const scrollToIndex = jest.fn();

/** Replaces FlashList, which measures native views. It renders a window of rows and the footer. */
export function FlashList({
  ref,
  data,
  renderItem,
  initialScrollIndex = 0,
  ListFooterComponent,
  onLoad,
  ...viewProps
}) {
  useImperativeHandle(ref, () => ({ scrollToIndex }));
  useEffect(() => onLoad?.(), [onLoad]);
  return (
    <View testID={viewProps.testID} onScrollBeginDrag={viewProps.onScrollBeginDrag}>
      {data
        .slice(initialScrollIndex, initialScrollIndex + RENDERED_ROW_COUNT)
        .map((item, offset) => (
          <View key={offset}>{renderItem({ item, index: initialScrollIndex + offset })}</View>
        ))}
      {ListFooterComponent}
    </View>
  );
}
