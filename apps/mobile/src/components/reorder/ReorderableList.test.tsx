import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { ReorderableList } from './ReorderableList';

const onReorder = jest.fn();

beforeEach(() => {
  render(
    <ReorderableList
      items={['a', 'b', 'c']}
      getKey={String}
      getLabel={String}
      renderItem={() => null}
      onReorder={onReorder}
    />,
  );
  for (const row of screen.getAllByTestId('reorderable-row')) {
    fireEvent(row, 'layout', { nativeEvent: { layout: { height: 60 } } });
  }
});

function dragFirstRow(distance, finalState = State.END) {
  act(() =>
    fireGestureHandler(getByGestureTestId('drag-row-0'), [
      { state: State.BEGAN, absoluteY: 100 },
      { state: State.ACTIVE, absoluteY: 100 },
      { state: State.ACTIVE, absoluteY: 100 + distance },
      { state: finalState, absoluteY: 100 + distance },
    ]),
  );
}

test('a drag past two rows reorders the items', () => {
  dragFirstRow(130);
  expect(onReorder.mock.calls).toEqual([[['b', 'c', 'a']]]);
});

test('a drag that passes no row changes nothing', () => {
  dragFirstRow(20);
  expect(onReorder).not.toHaveBeenCalled();
});

test('a drag that the system cancels changes nothing', () => {
  dragFirstRow(130, State.CANCELLED);
  expect(onReorder).not.toHaveBeenCalled();
});

test.each([
  ['b', 'moveUp', [[['b', 'a', 'c']]]],
  ['b', 'moveDown', [[['a', 'c', 'b']]]],
  ['a', 'moveUp', []],
  ['c', 'moveDown', []],
])('a screen reader reorders %s with %s', (item, actionName, expectedCalls) => {
  fireEvent(screen.getByLabelText(`Reorder ${item}`), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
  expect(onReorder.mock.calls).toEqual(expectedCalls);
});
