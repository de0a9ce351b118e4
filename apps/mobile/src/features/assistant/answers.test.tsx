import { act, fireEvent, screen } from '@testing-library/react-native';
import { router, useLocalSearchParams } from 'expo-router';

import { conversationOpened } from './assistantSlice';
import { pressButton, renderAsk, sendQuestion } from './testing/askScenario';
import { BOOK, buildAnswer, buildMessage, buildRoadmap } from './testing/assistantFixtures';

jest.mock('expo-router', () => require('./testing/routerMock'));

const NO_MATCH = buildMessage({ note: 'Nothing in the app yet', suggestions: ['What is Walden?'] });

describe('asking', () => {
  test('a suggested prompt is sent and its answer shown without loading the thread', async () => {
    const { requests, server } = await renderAsk();
    await pressButton('Explain stoicism simply');

    expect(requests).toMatchObject([{ text: 'Explain stoicism simply', threadId: null }]);
    expect(screen.getByText('Some things are up to us.')).toBeOnTheScreen();
    expect(server.history.get.map(({ url }) => url)).toEqual(['/ai/suggestions']);
  });

  test('a follow-up is sent in the thread and appended to it', async () => {
    const { requests } = await renderAsk();
    await sendQuestion();
    await sendQuestion('who founded it?');

    expect(requests[1]).toMatchObject({ text: 'who founded it?', threadId: 'thread' });
    expect(screen.getAllByTestId('exchange')).toHaveLength(2);
  });

  test('no second question is sent while one is in flight', async () => {
    const { requests } = await renderAsk({ replies: [() => new Promise(() => {})] });
    await sendQuestion();
    await sendQuestion('And then?');

    expect(screen.getByText('Reading the sources…')).toBeOnTheScreen();
    expect(requests).toHaveLength(1);
    expect(screen.getByLabelText('Your question')).toHaveDisplayValue('And then?');
  });

  test.each([
    { length: 2000, expectedRequestCount: 1 },
    { length: 2001, expectedRequestCount: 0 },
    { length: 0, expectedRequestCount: 0 },
  ])('$length characters make $expectedRequestCount requests', async (testCase) => {
    const { requests } = await renderAsk();
    await sendQuestion(`${'a'.repeat(testCase.length)} `);

    expect(requests).toHaveLength(testCase.expectedRequestCount);
  });

  test('a reply does not reopen a conversation that the user has left', async () => {
    let resolveReply;
    await renderAsk({
      replies: [(body) => new Promise((resolve) => (resolveReply = () => resolve([200, body])))],
    });
    await sendQuestion();
    await pressButton('New conversation');
    resolveReply();

    expect(await screen.findByText('4 of 5 left today')).toBeOnTheScreen();
    expect(screen.queryByTestId('exchange')).toBeNull();
  });

  test('a reply without a match offers its suggestions and no refinement', async () => {
    const { requests } = await renderAsk({ replies: [NO_MATCH] });
    await sendQuestion();
    expect(screen.queryByText('Shorter')).toBeNull();

    await pressButton('What is Walden?');
    expect(requests[1].text).toBe('What is Walden?');
  });

  test('"Ask about this" sends the item until a question has an answer', async () => {
    useLocalSearchParams.mockReturnValue({ itemId: BOOK.id });
    const { requests } = await renderAsk({ replies: [NO_MATCH] });
    for (const text of ['First', 'Second', 'Third']) await sendQuestion(text);

    expect(requests.map(({ itemId }) => itemId)).toEqual([BOOK.id, BOOK.id, null]);
  });

  test('a long thread renders its earlier exchanges on request', async () => {
    const { server, store } = await renderAsk();
    const messages = Array.from({ length: 12 }, (_, index) => [
      buildMessage({ id: `question-${index}`, role: 'user' }),
      buildAnswer({ id: `answer-${index}` }),
    ]).flat();
    server.onGet('/ai/threads/long').reply(200, { messages, cards: [] });
    act(() => void store.dispatch(conversationOpened({ threadId: 'long' })));
    expect(await screen.findAllByTestId('exchange')).toHaveLength(10);

    fireEvent.press(screen.getByText('Show earlier messages'));
    expect(screen.getAllByTestId('exchange')).toHaveLength(12);
  });
});

describe('sources', () => {
  test('an inline citation plays from its second', async () => {
    await renderAsk();
    await sendQuestion();
    fireEvent.press(screen.getByLabelText('Source 1: What is in your control?, Play from 1:35'));

    expect(router.push).toHaveBeenCalledWith({
      pathname: '/item/[id]',
      params: { id: 'episode', segmentId: 'line', startSec: 95, autoplay: '1' },
    });
  });

  test('a source row opens its chapter', async () => {
    await renderAsk();
    await sendQuestion();
    await pressButton(/Open chapter 2/);

    expect(router.push.mock.lastCall[0].params).toEqual({ id: 'book', segmentId: 'chapter' });
  });

  test('an uncited item is listed as related and not counted as a source', async () => {
    await renderAsk();
    await sendQuestion();

    expect(screen.getByText('Answered from 2 sources')).toBeOnTheScreen();
    expect(screen.getAllByTestId('source-row')[2]).toHaveTextContent(/Stoicism.*Related/);
  });
});

describe('refinements', () => {
  test.each([
    ['Shorter', { refine: 'shorter' }],
    ['Deeper', { refine: 'deeper' }],
    ['Roadmap', { roadmap: true }],
  ])('%s applies to the earlier answer that it belongs to', async (label, expectedFields) => {
    const { requests } = await renderAsk();
    await sendQuestion();
    await sendQuestion('who founded it?');
    await pressButton(label, 0);

    expect(requests[2]).toMatchObject({ ...expectedFields, messageId: 'answer-1' });
  });

  test('Shorter and Deeper are disabled when the answer allows neither', async () => {
    await renderAsk({ replies: [{ canShorten: false, canDeepen: false }] });
    await sendQuestion();

    expect(screen.getByRole('button', { name: 'Shorter' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Deeper' })).toBeDisabled();
  });

  test('More specific sends the selected aspect', async () => {
    const { requests } = await renderAsk();
    await sendQuestion();
    await pressButton('More specific');
    await pressButton('The four virtues');

    expect(requests[1]).toMatchObject({ refine: 'specific', text: 'The four virtues' });
  });

  test('a typed aspect outlasts closing the sheet', async () => {
    const { requests } = await renderAsk();
    await sendQuestion();
    await pressButton('More specific');
    fireEvent.changeText(screen.getByLabelText('Focus on…'), 'anger');
    await pressButton('Close');
    await pressButton('More specific');
    await pressButton('Refine answer');

    expect(requests[1]).toMatchObject({ refine: 'specific', text: 'anger' });
  });

  test('"Build a roadmap" sends the topic and links to the roadmap', async () => {
    const { steps, title } = buildRoadmap();
    const { requests } = await renderAsk({ replies: [{ roadmap: steps, roadmapTitle: title }] });
    await pressButton(/Build a roadmap/);
    await pressButton('Philosophy');
    await pressButton(`Open roadmap: ${title}`);

    expect(requests[0]).toMatchObject({ roadmap: true, text: 'Philosophy' });
    expect(router.push.mock.lastCall[0].params).toEqual({ id: 'answer-1' });
  });
});
