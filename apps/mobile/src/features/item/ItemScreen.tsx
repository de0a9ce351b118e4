import { useLocalSearchParams } from 'expo-router';
import type { ComponentType } from 'react';

import type { Card } from '@/api/generated/schema';
import { BookScreen } from '@/features/book/BookScreen';
import { PodcastScreen } from '@/features/podcast/PodcastScreen';
import { VideoScreen } from '@/features/video/VideoScreen';
import { WikiScreen } from '@/features/wiki/WikiScreen';

import type { ItemContent } from './itemContent';
import { ItemLoader } from './ItemLoader';

const SCREENS_BY_TYPE: Record<Card['type'], ComponentType<{ content: ItemContent }>> = {
  podcast: PodcastScreen,
  book: BookScreen,
  video: VideoScreen,
  wiki: WikiScreen,
};

export function ItemScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <ItemLoader key={id} itemId={id}>
      {(content) => {
        const ContentScreen = SCREENS_BY_TYPE[content.item.type];
        return <ContentScreen content={content} />;
      }}
    </ItemLoader>
  );
}
