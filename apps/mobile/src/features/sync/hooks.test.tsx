import { act } from '@testing-library/react-native';

import { buildCard } from '@/testing/factories';
import { renderHookWithProviders } from '@/testing/renderWithProviders';
import { createTestStore } from '@/testing/testStore';

import {
  deleteHighlight,
  restoreHighlight,
  saveHighlight,
  updateHighlightNote,
} from './highlightThunks';
import { useItemActions, useItemHighlights, useItemProgress, useItemState } from './hooks';
import { recordProgress, setInteraction } from './interactionThunks';
import { selectInProgressCards, selectSavedCards } from './selectors';

const card = buildCard();
const otherCard = buildCard({ id: 'item-2' });

function renderItem() {
  const app = createTestStore({ isOnline: false });
  const useItem = () => ({
    ...useItemState(card.id),
    ...useItemProgress(card.id),
    ...useItemActions(card),
    highlights: useItemHighlights(card.id),
  });
  return renderHookWithProviders(useItem, app);
}

beforeEach(() => jest.useFakeTimers());
afterAll(() => jest.useRealTimers());

test.each([
  ['a like on another item', setInteraction(otherCard, 'like', true)],
  ['progress on the same item', recordProgress(card, { progress: 0.5 })],
])('%s does not re-render a card', (_name, action) => {
  const useCard = jest.fn(() => useItemState(card.id));
  const { store } = renderHookWithProviders(useCard, createTestStore({ isOnline: false }));
  act(() => store.dispatch(action));
  expect(useCard).toHaveBeenCalledTimes(1);
});

test('like, save and hide can be undone', () => {
  const { result } = renderItem();
  for (const isActive of [true, false]) {
    act(() => {
      result.current.toggleLike();
      result.current.toggleSave();
      result.current.setHidden(isActive);
    });
    expect(result.current).toMatchObject({
      isLiked: isActive,
      isSaved: isActive,
      isHidden: isActive,
    });
  }
});

test.each([
  [0.89, false],
  [0.9, true],
])('a progress of %p gives isCompleted %p', (progress, expected) => {
  const { result } = renderItem();
  act(() => result.current.recordProgress({ progress }));
  expect(result.current.isCompleted).toBe(expected);
});

test('starting again keeps the completion', () => {
  const { result } = renderItem();
  act(() => result.current.recordProgress({ progress: 1 }));
  act(() => result.current.recordProgress({ progress: 0.1 }));
  expect(result.current).toMatchObject({ progress: 0.1, isCompleted: true });
});

test('opening an item keeps its position', () => {
  const { result } = renderItem();
  act(() => result.current.recordProgress({ progress: 0.5, positionSec: 120 }));
  act(() => result.current.recordView());
  expect(result.current.positionSec).toBe(120);
});

test('a highlight can be annotated, deleted and restored', () => {
  const { result, store } = renderItem();
  act(() => void store.dispatch(saveHighlight(card, { text: 'A passage' })));
  act(() => store.dispatch(updateHighlightNote(result.current.highlights[0].id, 'A note')));
  const [highlight] = result.current.highlights;

  act(() => store.dispatch(deleteHighlight(highlight.id)));
  expect(result.current.highlights).toEqual([]);
  act(() => store.dispatch(restoreHighlight(highlight)));
  expect(result.current.highlights).toMatchObject([{ text: 'A passage', note: 'A note' }]);
});

test('a long passage is cut at 1,000 code points', () => {
  const { store } = createTestStore({ isOnline: false });
  expect(store.dispatch(saveHighlight(card, { text: '😀'.repeat(1_001) })).text).toBe(
    '😀'.repeat(1_000),
  );
});

test('saved cards are listed newest first', () => {
  const { store } = createTestStore({ isOnline: false });
  store.dispatch(setInteraction(card, 'save', true));
  jest.advanceTimersByTime(1_000);
  store.dispatch(setInteraction(otherCard, 'save', true));
  expect(selectSavedCards(store.getState())).toEqual([otherCard, card]);
});

test('in-progress cards exclude finished, hidden and withdrawn items', () => {
  const { store } = createTestStore({ isOnline: false });
  store.dispatch(recordProgress(card, { progress: 0.5 }));
  store.dispatch(recordProgress(buildCard({ id: 'finished' }), { progress: 0.95 }));
  store.dispatch(
    recordProgress(buildCard({ id: 'withdrawn', available: false }), { progress: 0.5 }),
  );
  store.dispatch(recordProgress(otherCard, { progress: 0.5 }));
  store.dispatch(setInteraction(otherCard, 'hide', true));
  expect(selectInProgressCards(store.getState())).toEqual([card]);
});
