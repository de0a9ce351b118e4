import { useLocalSearchParams } from 'expo-router';
import type { ComponentType } from 'react';

import type { Card } from '@/api/generated/schema';
import { NotFoundScreen } from '@/features/navigation/NotFoundScreen';
import { PodcastScreen } from '@/features/podcast/PodcastScreen';

import type { ItemContent } from './itemContent';
import { ItemLoader } from './ItemLoader';

const SCREENS_BY_TYPE: Partial<Record<Card['type'], ComponentType<{ content: ItemContent }>>> = {
  podcast: PodcastScreen,
};

export function ItemScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <ItemLoader key={id} itemId={id}>
      {(content) => {
        const ContentScreen = SCREENS_BY_TYPE[content.item.type] ?? NotFoundScreen;
        return <ContentScreen content={content} />;
      }}
    </ItemLoader>
  );
}
