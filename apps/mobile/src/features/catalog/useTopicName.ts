import type { Card } from '@/api/generated/schema';
import { useGetTopicsQuery } from '@/features/session/sessionApi';

/** The name of the first topic of `card`, once the topics have loaded. */
export function useTopicName(card: Card): string | undefined {
  return useGetTopicsQuery().data?.find(({ id }) => id === card.topics[0])?.name;
}
