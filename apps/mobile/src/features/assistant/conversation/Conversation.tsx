import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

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
import { Reply } from './Reply';
import { useLatestExchangeScroll } from './useLatestExchangeScroll';

const EXCHANGE_PAGE_SIZE = 10;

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

export function Conversation({ threadId, onEditQuestion }: ConversationProps) {
  const { currentData: thread, error, refetch } = useGetThreadQuery(threadId ?? skipToken);
  const pendingQuestion = useAppSelector(selectPendingQuestion);
  const isOnline = useIsOnline();
  const [visibleCount, setVisibleCount] = useState(EXCHANGE_PAGE_SIZE);
  const exchanges = listExchanges(thread?.messages ?? []);
  const cardsById = useMemo(() => new Map(thread?.cards.map((card) => [card.id, card])), [thread]);
  const latestKey = pendingQuestion?.request.requestId ?? exchanges.at(-1)?.reply.id;
  const { scrollViewProps, minHeight, handleLayout } = useLatestExchangeScroll(latestKey);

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
      <ScrollView
        {...scrollViewProps}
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
            <Reply message={reply} cardsById={cardsById} />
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
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  content: { flexGrow: 1, paddingHorizontal: spacing.lg },
  exchange: { gap: spacing.gap, paddingTop: spacing.xs, paddingBottom: spacing.lg },
});
