import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildUser } from '@/testing/factories';
import { renderWithProviders } from '@/testing/renderWithProviders';
import { createTestStore } from '@/testing/testStore';

import { AskScreen } from '../AskScreen';
import { ARTICLE, BOOK, buildAnswer, buildMessage, buildQuota, EPISODE } from './assistantFixtures';

/**
 * Renders the Ask tab. Each entry of `replies` handles one request, in order: an object overrides
 * fields of the answer, and a function replaces the response.
 */
export async function renderAsk({ replies = [], user = buildUser({ quota: buildQuota() }) } = {}) {
  const app = createTestStore({ user });
  const requests = [];
  app.server.onGet('/ai/suggestions').reply(200, {
    items: [{ text: 'Explain stoicism simply', card: ARTICLE }],
    roadmapTopics: ['Philosophy'],
  });
  app.server.onGet(`/items/${BOOK.id}`).reply(200, BOOK);
  app.server.onPost('/ai/ask').reply(({ data }) => {
    const count = requests.push(JSON.parse(data));
    const reply = replies[count - 1];
    const response = {
      threadId: 'thread',
      question: buildMessage({ id: `question-${count}`, role: 'user', text: `Question ${count}` }),
      message: buildAnswer({ id: `answer-${count}`, ...reply }),
      cards: [EPISODE, BOOK, ARTICLE],
      quota: buildQuota({ questionsRemaining: 5 - count }),
    };
    return typeof reply === 'function' ? reply(response) : [200, response];
  });
  const view = renderWithProviders(<AskScreen />, app);
  await screen.findByText('Explain stoicism simply');
  return { ...app, requests, unmount: view.unmount };
}

export function flushRequests() {
  return act(() => new Promise((resolve) => setTimeout(resolve, 20)));
}

export async function pressButton(name, index = 0) {
  fireEvent.press(screen.getAllByRole('button', { name })[index]);
  await flushRequests();
}

export async function sendQuestion(text = 'What is stoicism?') {
  fireEvent.changeText(screen.getByLabelText('Your question'), text);
  await pressButton('Send');
}
