import { randomUUID } from 'expo-crypto';
import { shallowEqual } from 'react-redux';

import { mapFailure } from '@/api/failure';
import type { AskRequest, AskResponse } from '@/api/generated/schema';
import { selectUser, userReceived } from '@/features/session/sessionSlice';
import type { AppThunk } from '@/store/types';

import { assistantApi } from './assistantApi';
import {
  questionFailed,
  questionSent,
  replyReceived,
  selectIsSending,
  selectItemId,
  selectPendingQuestion,
  selectThreadId,
  type PendingQuestion,
} from './assistantSlice';

const REFINEMENT_LABELS = { shorter: 'Make it shorter', deeper: 'Go deeper' };

type AskThunk = AppThunk<Promise<void>>;

/** Adds the reply to its cached thread, so that it shows without a second request. */
function cacheReply(request: AskRequest, response: AskResponse): AppThunk {
  return (dispatch) => {
    const { util } = assistantApi;
    const { threadId, question, message, cards } = response;
    const messages = [question, message];
    if (!request.threadId) {
      const value = { messages, cards };
      dispatch(util.upsertQueryEntries([{ endpointName: 'getThread', arg: threadId, value }]));
      return;
    }
    const { patches } = dispatch(
      util.updateQueryData('getThread', threadId, (thread) => {
        if (thread.messages.some(({ id }) => id === message.id)) return;
        thread.messages.push(...messages);
        thread.cards.push(...cards);
      }),
    );
    // A thread request that failed or is still in flight does not include this reply.
    if (patches.length === 0 || dispatch(util.getRunningQueryThunk('getThread', threadId))) {
      dispatch(util.invalidateTags([{ type: 'Thread', id: threadId }]));
    }
  };
}

function sendQuestion(question: PendingQuestion): AskThunk {
  return async (dispatch, getState) => {
    if (selectIsSending(getState())) return;
    const userId = selectUser(getState())?.id;
    dispatch(questionSent(question));
    const { data, error } = await dispatch(
      assistantApi.endpoints.askAssistant.initiate(question.request, { track: false }),
    );

    const user = selectUser(getState());
    if (!user || user.id !== userId) return;
    if (data) {
      dispatch(userReceived({ ...user, quota: data.quota }));
      dispatch(cacheReply(question.request, data));
    }
    // The user may have opened another conversation meanwhile.
    if (selectPendingQuestion(getState()) !== question) return;
    dispatch(data ? replyReceived(data) : questionFailed(mapFailure(error)));
  };
}

/** Sends `fields` in the open thread. Repeating the failed request reuses its `requestId`. */
function submitRequest(fields: AskRequest, label: string): AskThunk {
  return (dispatch, getState) => {
    const request = { ...fields, threadId: selectThreadId(getState()) };
    const { requestId, ...failedRequest } = selectPendingQuestion(getState())?.request ?? {};
    const isRepeated = shallowEqual(request, failedRequest);
    return dispatch(
      sendQuestion({
        request: { ...request, requestId: isRepeated ? requestId : randomUUID() },
        label,
      }),
    );
  };
}

export function askQuestion(text: string): AskThunk {
  return (dispatch, getState) =>
    dispatch(submitRequest({ text, itemId: selectItemId(getState()) }, text));
}

export function refineAnswer(messageId: string, refine: keyof typeof REFINEMENT_LABELS): AskThunk {
  return submitRequest({ messageId, refine }, REFINEMENT_LABELS[refine]);
}

export function narrowAnswer(messageId: string, aspect: string): AskThunk {
  return submitRequest({ messageId, refine: 'specific', text: aspect }, `More specific: ${aspect}`);
}

export function buildTopicRoadmap(topic: string): AskThunk {
  return submitRequest({ roadmap: true, text: topic }, `Build a roadmap: ${topic}`);
}

export function buildAnswerRoadmap(messageId: string): AskThunk {
  return submitRequest({ roadmap: true, messageId }, 'Build a roadmap');
}

/** Sends the pending question again with the same `requestId`, so it is counted only once. */
export function retryQuestion(): AskThunk {
  return async (dispatch, getState) => {
    const question = selectPendingQuestion(getState());
    if (question) await dispatch(sendQuestion(question));
  };
}
