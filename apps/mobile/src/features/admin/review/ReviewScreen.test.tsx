import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { toast } from 'sonner-native';

import { buildAdminItem, buildAdminSegment, createEditorStore } from '@/testing/adminFixtures';
import { buildErrorBody } from '@/testing/factories';
import { renderWithProviders } from '@/testing/renderWithProviders';

import { refreshAdminData } from '../api/adminApi';
import { ReviewScreen } from './ReviewScreen';

jest.mock('expo-router', () => ({
  router: { push: jest.fn(), dismissTo: jest.fn() },
  useFocusEffect: jest.fn(),
  useLocalSearchParams: () => ({ id: 'item-1' }),
}));

const ITEM_URL = '/admin/items/item-1';

async function renderReview(overrides = {}) {
  const app = createEditorStore();
  const item = buildAdminItem(overrides);
  app.server.onGet(ITEM_URL).reply(() => [200, item]);
  app.server.onGet(/related|topics/).reply(200, { items: [] });
  renderWithProviders(<ReviewScreen />, app);
  await screen.findByText('Connected 0');
  return { ...app, item };
}

/** A sheet renders after the screen, so the last match is the sheet's button. */
const pressButton = (name) => fireEvent.press(screen.getAllByRole('button', { name }).at(-1));

async function expectLastBody(requests, expectedBody) {
  await waitFor(() => expect(JSON.parse(requests.at(-1).data)).toEqual(expectedBody));
}

function typeSummary(text) {
  pressButton('Edit summary');
  fireEvent.changeText(screen.getByLabelText('Summary'), text);
}

test('saving sends only the edited field, also after a refetch', async () => {
  const { server, store, item } = await renderReview();
  server.onPatch(ITEM_URL).reply(200, item);
  typeSummary('My summary');
  item.teaserText = 'A hook from another editor';
  act(() => void store.dispatch(refreshAdminData()));
  await screen.findByText(item.teaserText);
  pressButton('Save');
  await expectLastBody(server.history.patch, { summary: 'My summary' });
});

test('a failed save keeps the typed text', async () => {
  const { server } = await renderReview();
  server.onPatch(ITEM_URL).networkError();
  typeSummary('My summary');
  pressButton('Save');
  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByLabelText('Summary')).toHaveDisplayValue('My summary');
});

test('closing a sheet with typed text asks first', async () => {
  await renderReview();
  typeSummary('My summary');
  pressButton('Close');
  pressButton('Keep editing');
  expect(screen.getByLabelText('Summary')).toHaveDisplayValue('My summary');
});

test('regenerating an edited part discards it only after confirmation', async () => {
  const { server, item } = await renderReview();
  server.onPost(`${ITEM_URL}/generate`).replyOnce(409, buildErrorBody('has_edits'));
  server.onPost(`${ITEM_URL}/generate`).reply(200, item);
  pressButton('Regenerate summary');
  await screen.findByText('Replace your edits?');
  await expectLastBody(server.history.post, { parts: ['summary'] });
  pressButton('Discard edits and regenerate');
  await expectLastBody(server.history.post, { parts: ['summary'], edits: 'discard' });
});

test('a new key moment is sent with its start in seconds', async () => {
  const { server, item } = await renderReview({ type: 'podcast', segments: [] });
  server.onPost(`${ITEM_URL}/segments`).reply(200, item);
  pressButton('Add key moment');
  fireEvent.changeText(screen.getByLabelText('Title'), 'Neap tides');
  fireEvent.changeText(screen.getByLabelText('Starts at'), '1:05');
  pressButton('Save');
  const expectedBody = { kind: 'key_moment', title: 'Neap tides', startSec: 65, premium: false };
  await expectLastBody(server.history.post, expect.objectContaining(expectedBody));
});

test('the badge of a free segment makes it Premium', async () => {
  const { server, item } = await renderReview();
  server.onPatch(`${ITEM_URL}/segments/segment-1`).reply(200, item);
  fireEvent.press(screen.getByRole('switch', { name: /^Premium:/ }));
  await expectLastBody(server.history.patch, { premium: true });
});

test('reordering a collapsed list also sends its hidden segments', async () => {
  const segments = ['a', 'b', 'c', 'd'].map((id) => buildAdminSegment({ id, body: id }));
  const { server, item } = await renderReview({ segments });
  server.onPut(`${ITEM_URL}/segment-order`).reply(200, item);
  fireEvent(screen.getByLabelText('Reorder a'), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveDown' },
  });
  await expectLastBody(server.history.put, { kind: 'takeaway', segmentIds: ['b', 'a', 'c', 'd'] });
});

test('a refused Featured change is undone and reported', async () => {
  const { server } = await renderReview();
  server.onPatch(ITEM_URL).reply(403, buildErrorBody('forbidden', 'Editors only.'));
  fireEvent.press(screen.getByLabelText('Feature in the feed'));
  await waitFor(() => expect(toast.error).toHaveBeenCalledWith('Editors only.'));
  await waitFor(() => expect(screen.getByLabelText('Feature in the feed')).not.toBeChecked());
});

test('a missing narration can be queued from its note', async () => {
  const notes = [{ code: 'no_narration', message: 'No narration for 1 of 1 chapters.' }];
  const { server, item } = await renderReview({ notes });
  server.onPost(`${ITEM_URL}/narrate`).reply(() => {
    item.jobs = [{ task: 'narrate', status: 'queued', message: '', progress: 0 }];
    return [200, item];
  });
  pressButton('Narrate');
  expect(await screen.findByText('Waiting to narrate')).toBeOnTheScreen();
});

test('a refused recording shows the reason in the chapter sheet', async () => {
  const segments = [buildAdminSegment({ kind: 'chapter', title: 'Economy' })];
  const { server, services } = await renderReview({ segments });
  services.filePicker.pickFile.mockResolvedValue({ name: 'notes.txt', formPart: new Blob(['a']) });
  server
    .onPut(`${ITEM_URL}/segments/segment-1/narration`)
    .reply(400, buildErrorBody('invalid_audio', 'That is not a recording.'));
  fireEvent.press(screen.getByRole('tab', { name: 'Chapters 1' }));
  pressButton('Edit Economy');
  pressButton('Upload a recording');
  expect(await screen.findByText('That is not a recording.')).toBeOnTheScreen();
});

test('unpublishing waits for confirmation', async () => {
  const { server, item } = await renderReview({ status: 'published' });
  server.onPost(`${ITEM_URL}/withdraw`).reply(200, item);
  pressButton('Unpublish');
  expect(server.history.post).toEqual([]);
  pressButton('Unpublish');
  await waitFor(() => expect(toast.success).toHaveBeenCalledWith('Unpublished'));
});
