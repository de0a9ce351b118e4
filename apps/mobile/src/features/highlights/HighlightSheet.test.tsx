import { act, fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Button } from 'react-native';
import { toast } from 'sonner-native';

import { deleteHighlight } from '@/features/sync/highlightThunks';
import { selectHighlights } from '@/features/sync/selectors';
import { book, episode } from '@/testing/playerFixtures';
import { renderWithProviders } from '@/testing/renderWithProviders';

import { HighlightSheet } from './HighlightSheet';
import { useHighlightSheet } from './useHighlightSheet';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

function HighlightButton({ card, passage }) {
  const { createHighlight } = useHighlightSheet();
  return <Button title="Highlight" onPress={() => createHighlight(card, passage)} />;
}

const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));
const typeNote = (note) => fireEvent.changeText(screen.getByLabelText('Your note'), note);
const listNotes = (store) => selectHighlights(store.getState()).map(({ note }) => note);

function openSheet(card = episode, passage = { text: 'The aim is yours.', startSec: 472 }) {
  const app = renderWithProviders(
    <>
      <HighlightButton card={card} passage={passage} />
      <HighlightSheet />
    </>,
  );
  pressButton('Highlight');
  return app;
}

test('shows the saved passage with its source', () => {
  const { store } = openSheet();
  expect(screen.getByText('“The aim is yours.”')).toBeOnTheScreen();
  expect(screen.getByText('The Show · 7:52')).toBeOnTheScreen();
  expect(listNotes(store)).toEqual([null]);
});

test.each(['Save note', 'Close'])('%s saves the note and closes the sheet', (buttonName) => {
  const { store } = openSheet();
  typeNote(' For Thursday. ');
  pressButton(buttonName);
  expect(listNotes(store)).toEqual(['For Thursday.']);
  expect(screen.queryByText('Highlight saved')).toBeNull();
});

test('a note that was being typed is saved at the next launch', async () => {
  const app = openSheet();
  typeNote('Unfinished');
  app.unmount();
  const store = await app.restart();
  renderWithProviders(<HighlightSheet />, { ...app, store });
  expect(listNotes(store)).toEqual(['Unfinished']);
});

test('a note survives a deletion of its highlight while the sheet is open', () => {
  const { store } = openSheet();
  typeNote('Still needed');
  act(() => store.dispatch(deleteHighlight(selectHighlights(store.getState())[0].id)));
  pressButton('Save note');
  expect(listNotes(store)).toEqual(['Still needed']);
});

test('Undo after Remove restores the highlight with the typed note', () => {
  const { store } = openSheet();
  typeNote('Keep this');
  pressButton('Remove');
  expect(listNotes(store)).toEqual([]);
  act(() => toast.mock.lastCall[1].action.onClick());
  expect(listNotes(store)).toEqual(['Keep this']);
});

test('Copy copies the quote and the title, without the note', () => {
  openSheet();
  typeNote('Private');
  pressButton('Copy');
  expect(setStringAsync).toHaveBeenCalledWith('“The aim is yours.”\n— Episode');
});

test('a passage of a book names its chapter and has no Replay', () => {
  openSheet(book, { text: 'Simplify.', chapterOrder: 1 });
  expect(screen.getByText('Chapter 2')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Replay' })).toBeNull();
});

test('a timestamp without text has no Copy', () => {
  openSheet(episode, { text: '', startSec: 95 });
  expect(screen.getByText('The moment at 1:35')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Copy' })).toBeNull();
});
