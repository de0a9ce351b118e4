import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useLocalSearchParams } from 'expo-router';

import { recordProgress } from '@/features/sync/interactionThunks';
import { buildErrorBody } from '@/testing/factories';
import { renderWithProviders } from '@/testing/renderWithProviders';
import { createTestStore } from '@/testing/testStore';

import { ARTICLE, buildRoadmap } from '../testing/assistantFixtures';
import { buildConnectorPaths } from './connectorPaths';
import { RoadmapScreen } from './RoadmapScreen';

jest.mock('expo-router', () => require('../testing/routerMock'));

async function renderRoadmap(status = 200, body = buildRoadmap()) {
  const app = createTestStore();
  useLocalSearchParams.mockReturnValue({ id: 'roadmap' });
  app.server.onGet('/ai/roadmaps/roadmap').reply(status, body);
  renderWithProviders(<RoadmapScreen />, app);
  await screen.findByText(/^(Stoicism from scratch|No longer available)$/);
  return app;
}

test('shows the step count and the total time', async () => {
  await renderRoadmap();

  expect(screen.getByText('3 steps · 1 hr 15 min')).toBeOnTheScreen();
});

test('a step completes with its item, before the server has the progress', async () => {
  const { store } = await renderRoadmap();
  await act(async () => store.dispatch(recordProgress(ARTICLE, { progress: 0.9 })));

  expect(screen.getByLabelText('Step 1, complete')).toBeOnTheScreen();
  expect(screen.getByLabelText('Step 2, up next')).toBeOnTheScreen();
  expect(screen.getByText('1 of 3 steps complete')).toBeOnTheScreen();
});

test('a started item shows its remaining time', async () => {
  const { store } = await renderRoadmap();
  await act(async () => store.dispatch(recordProgress(ARTICLE, { progress: 0.5 })));

  expect(screen.getAllByTestId('roadmap-step')[0]).toHaveTextContent(/2 min left.*Continue/);
});

test('Share sends the outline with a link to the first item', async () => {
  const { server, services } = await renderRoadmap();
  server.onPost('/share-links', { itemId: ARTICLE.id }).reply(200, { url: 'tangent://shared/1' });
  fireEvent.press(screen.getByLabelText('Share'));

  await waitFor(() =>
    expect(services.sharing.shareLink).toHaveBeenCalledWith({
      title: 'Stoicism from scratch',
      message: expect.stringContaining('1. Meet the Stoics\n2. Sort what you control'),
      url: 'tangent://shared/1',
    }),
  );
});

test.each([
  ['an unknown roadmap', 404, buildErrorBody('roadmap_not_found')],
  ['a roadmap without published items', 200, buildRoadmap({ steps: [], cards: [] })],
])('%s is no longer available', async (_description, status, body) => {
  await renderRoadmap(status, body);

  expect(screen.getByText('No longer available')).toBeOnTheScreen();
});

test('connectors join the centres of markers on alternating sides', () => {
  expect(buildConnectorPaths([80, 120, 80], 300)).toEqual([
    expect.stringMatching(/^M40 40 .* Q260 .* V174$/),
    expect.stringMatching(/^M260 174 .* Q40 .* V308$/),
  ]);
});
