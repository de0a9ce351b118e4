import { memo } from 'react';
import { StyleSheet } from 'react-native';

import type { Card, Message } from '@/api/generated/schema';
import { AppText } from '@/components/AppText';
import { SurfaceCard } from '@/components/SurfaceCard';
import { formatCount } from '@/formatting';
import { useAppDispatch } from '@/store/hooks';
import { spacing } from '@/theme';

import { itemCleared } from '../assistantSlice';
import { askQuestion } from '../assistantThunks';
import { useFreeQuota } from '../hooks';
import { PromptList } from '../PromptList';
import { RoadmapCard } from '../roadmap/RoadmapCard';
import { AnswerText } from './AnswerText';
import { RefinementToolbar } from './RefinementToolbar';
import { ReplyCaption } from './ReplyCaption';
import { SourceList } from './SourceList';
import { listSources } from './sources';

interface ReplyProps {
  message: Message;
  cardsById: Map<string, Card>;
  /** True when the caller renders this answer's RefinementToolbar. */
  isToolbarPinned: boolean;
}

/** An answer, a roadmap, or a note that there is neither. */
export const Reply = memo(function Reply({ message, cardsById, isToolbarPinned }: ReplyProps) {
  if (message.note) return <NoteReply message={message} />;
  if (message.roadmap) {
    const cards = message.itemIds.flatMap((itemId) => cardsById.get(itemId) ?? []);
    const title = message.roadmapTitle ?? '';
    return (
      <>
        <ReplyCaption text="Kept in your history" />
        <AppText variant="bodyLarge">{message.text}</AppText>
        <RoadmapCard roadmap={{ id: message.id, title, steps: message.roadmap, cards }} />
      </>
    );
  }

  const sources = listSources(message, cardsById);
  const citedItemCount = new Set(message.citations.map(({ itemId }) => itemId)).size;
  return (
    <>
      <ReplyCaption text={`Answered from ${formatCount(citedItemCount, 'source')}`} />
      <AnswerText claims={message.claims} sources={sources} />
      <SourceList sources={sources} />
      {!isToolbarPinned && <RefinementToolbar message={message} />}
    </>
  );
});

function NoteReply({ message }: { message: Message }) {
  const dispatch = useAppDispatch();
  const isFree = useFreeQuota() !== null;
  const hasSuggestions = message.suggestions.length > 0;

  function sendSuggestion(text: string) {
    dispatch(itemCleared());
    void dispatch(askQuestion(text));
  }

  return (
    <>
      <ReplyCaption text={isFree && hasSuggestions ? 'This one didn’t count' : 'No sources'} />
      <SurfaceCard tone="accent" style={styles.note}>
        <AppText role="heading" variant="titleMedium">
          {message.note}
        </AppText>
        <AppText>{message.text}</AppText>
      </SurfaceCard>
      {hasSuggestions && <PromptList prompts={message.suggestions} onSelect={sendSuggestion} />}
    </>
  );
}

const styles = StyleSheet.create({
  note: { gap: spacing.xs },
});
