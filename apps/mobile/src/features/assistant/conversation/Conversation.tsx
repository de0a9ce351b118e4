import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { mapFailure } from '@/api/failure';
import type { Message } from '@/api/generated/schema';
import { ErrorState } from '@/components/ErrorState';
import { SkeletonRows } from '@/components/Skeleton';
import { OfflineBanner } from '@/components/StatusBanner';
import { TextButton } from '@/components/TextButton';
import { useIsOnline } from '@/features/connectivity/hooks';
import { useAppSelector } from '@/store/hooks';
import { spacing } from '@/theme';

import { useGetThreadQuery } from '../assistantApi';
import { selectPendingQuestion } from '../assistantSlice';
import { PendingExchange } from './PendingExchange';
import { QuestionBubble } from './QuestionBubble';
import { RefinementToolbar } from './RefinementToolbar';
import { Reply } from './Reply';
import { useLatestExchangeScroll } from './useLatestExchangeScroll';

const EXCHANGE_PAGE_SIZE = 10;
/** The window height, at the default text size, that leaves an answer room above its toolbar. */
const MIN_PINNING_HEIGHT = 640;

interface ConversationProps {
  /** Null until the first question has a reply. */
  threadId: string | null;
  onEditQuestion: (text: string) => void;
}

function listExchanges(messages: Message[]): { question?: Message; reply: Message }[] {
  return messages.flatMap((reply, index) =>
    reply.role === 'assistant' ? [{ question: messages[index - 1], reply }] : [],
  );
}

/** The latest reply, if it is an answer whose toolbar fits above the composer. */
function usePinnedAnswer(latestReply: Message | undefined): Message | undefined {
  const { height, fontScale } = useWindowDimensions();
  const isAnswer = !latestReply?.note && !latestReply?.roadmap;
  return isAnswer && height >= MIN_PINNING_HEIGHT * fontScale ? latestReply : undefined;
}

export function Conversation({ threadId, onEditQuestion }: ConversationProps) {
  const { currentData: thread, error, refetch } = useGetThreadQuery(threadId ?? skipToken);
  const pendingQuestion = useAppSelector(selectPendingQuestion);
  const isOnline = useIsOnline();
  const [visibleCount, setVisibleCount] = useState(EXCHANGE_PAGE_SIZE);
  const exchanges = listExchanges(thread?.messages ?? []);
  const cardsById = useMemo(() => new Map(thread?.cards.map((card) => [card.id, card])), [thread]);
  const latestKey = pendingQuestion?.request.requestId ?? exchanges.at(-1)?.reply.id;
  const pinnedAnswer = usePinnedAnswer(pendingQuestion ? undefined : exchanges.at(-1)?.reply);
  const { scrollRef, minHeight, handleViewportLayout, handleLayout } =
    useLatestExchangeScroll(latestKey);

  const placeholder = error ? (
    <ErrorState isOffline={mapFailure(error).kind === 'offline'} onRetry={() => void refetch()} />
  ) : (
    <SkeletonRows />
  );

  return (
    <>
      {!isOnline && thread && !pendingQuestion && (
        <OfflineBanner
          message="Ask needs a connection."
          onRetry={() => void refetch()}
          style={styles.banner}
        />
      )}
      <View onLayout={handleViewportLayout} style={styles.viewport}>
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.content}
        >
          {!thread && !pendingQuestion && placeholder}
          {exchanges.length > visibleCount && (
            <TextButton
              label="Show earlier messages"
              onPress={() => setVisibleCount(visibleCount + EXCHANGE_PAGE_SIZE)}
            />
          )}
          {exchanges.slice(-visibleCount).map(({ question, reply }) => (
            <View
              key={reply.id}
              testID="exchange"
              onLayout={(event) => handleLayout(reply.id, event)}
              style={[styles.exchange, reply.id === latestKey && { minHeight }]}
            >
              {question && <QuestionBubble text={question.text} />}
              <Reply
                message={reply}
                cardsById={cardsById}
                isToolbarPinned={reply === pinnedAnswer}
              />
            </View>
          ))}
          {pendingQuestion && (
            <View
              key={latestKey}
              onLayout={(event) => handleLayout(latestKey, event)}
              style={[styles.exchange, { minHeight }]}
            >
              <PendingExchange question={pendingQuestion} onEdit={onEditQuestion} />
            </View>
          )}
        </ScrollView>
        {pinnedAnswer && (
          <View style={styles.toolbar}>
            <RefinementToolbar key={pinnedAnswer.id} message={pinnedAnswer} />
          </View>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  viewport: { flex: 1 },
  toolbar: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: 2 },
  content: { flexGrow: 1, paddingHorizontal: spacing.lg },
  exchange: { gap: spacing.gap, paddingTop: spacing.xs, paddingBottom: spacing.lg },
});
