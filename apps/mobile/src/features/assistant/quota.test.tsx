import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { userReceived } from '@/features/session/sessionSlice';
import { buildErrorBody, buildPremiumUser, buildUser } from '@/testing/factories';
import { renderWithProviders } from '@/testing/renderWithProviders';

import { AskScreen } from './AskScreen';
import { flushRequests, pressButton, renderAsk, sendQuestion } from './testing/askScenario';
import { buildQuota } from './testing/assistantFixtures';

jest.mock('expo-router', () => require('./testing/routerMock'));

const replyWithLimit = () => [402, buildErrorBody('question_limit')];
const replyWithFailure = () => [503, buildErrorBody('answer_failed', 'No answer this time.')];
const replyWithGatewayTimeout = () => [504, ''];

function buildExhaustedUser(overrides = {}) {
  return buildUser({ quota: buildQuota({ questionsRemaining: 0, ...overrides }) });
}

describe('the quota indicator', () => {
  test('shows the count of each response', async () => {
    await renderAsk();
    await sendQuestion();

    expect(screen.getByText('4 of 5 left today')).toBeOnTheScreen();
  });

  test('returns to the limit once the reset time has passed', async () => {
    await renderAsk({ user: buildExhaustedUser({ resetsAt: '2020-01-01T00:00:00Z' }) });

    expect(screen.getByText('5 of 5 left today')).toBeOnTheScreen();
  });

  test('shows no count with Premium', async () => {
    await renderAsk({ user: buildPremiumUser() });

    expect(screen.getByText('Unlimited')).toBeOnTheScreen();
    expect(screen.queryByTestId('quota-indicator')).toBeNull();
  });
});

describe('a question past the limit', () => {
  test('opens the Paywall and is kept', async () => {
    await renderAsk({ user: buildExhaustedUser(), replies: [replyWithLimit] });
    await sendQuestion('Why sleep?');

    expect(router.navigate.mock.lastCall[0].params).toEqual({ reason: 'question_limit' });
    expect(screen.getByTestId('question')).toHaveTextContent('Why sleep?');
    expect(screen.getByText('That’s all for today')).toBeOnTheScreen();
  });

  test('is answered after an upgrade', async () => {
    const { store } = await renderAsk({ user: buildExhaustedUser(), replies: [replyWithLimit] });
    await sendQuestion();
    act(() => void store.dispatch(userReceived(buildPremiumUser())));
    await flushRequests();

    expect(screen.getByTestId('answer-text')).toBeOnTheScreen();
  });
});

describe('a failed question', () => {
  test.each([
    ['No answer this time.', replyWithFailure],
    ["You're offline", replyWithGatewayTimeout],
  ])('shows "%s" and is retried with the same requestId', async (expectedText, reply) => {
    const { requests } = await renderAsk({ replies: [reply] });
    await sendQuestion();
    expect(screen.getByText(expectedText)).toBeOnTheScreen();

    await pressButton('Retry');
    expect(requests[1]).toEqual(requests[0]);
    expect(screen.getByTestId('answer-text')).toBeOnTheScreen();
  });

  test('keeps its requestId across a restart', async () => {
    const app = await renderAsk({ replies: [replyWithGatewayTimeout] });
    await sendQuestion();
    app.unmount();
    renderWithProviders(<AskScreen />, { ...app, store: await app.restart() });
    await pressButton('Retry');

    expect(app.requests[1]).toEqual(app.requests[0]);
  });

  test.each([
    ['Why sleep?', true],
    ['Why dream?', false],
  ])('followed by "%s" reuses its requestId: %s', async (text, isReuseExpected) => {
    const { requests } = await renderAsk({ replies: [replyWithFailure] });
    await sendQuestion('Why sleep?');
    await sendQuestion(text);

    expect(requests[1].requestId === requests[0].requestId).toBe(isReuseExpected);
  });

  test('returns to the composer with Edit', async () => {
    await renderAsk({ replies: [replyWithFailure] });
    await sendQuestion('Why sleep?');
    await pressButton('Edit');

    expect(screen.getByLabelText('Your question')).toHaveDisplayValue('Why sleep?');
    expect(screen.queryByText('Not sent')).toBeNull();
  });
});
