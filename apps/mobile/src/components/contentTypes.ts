import BookOpen from 'lucide-react-native/icons/book-open';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import Globe from 'lucide-react-native/icons/globe';
import Headphones from 'lucide-react-native/icons/headphones';

import { tones } from '@/theme';

export const CONTENT_TYPE_IDS = ['podcast', 'book', 'video', 'wiki'] as const;

export type ContentType = (typeof CONTENT_TYPE_IDS)[number];

export const CONTENT_TYPES = {
  podcast: {
    label: 'Podcast',
    pluralName: 'podcasts',
    filterLabel: 'Listen',
    icon: Headphones,
    ...tones.podcast,
  },
  book: {
    label: 'Book lens',
    pluralName: 'book lenses',
    filterLabel: 'Read',
    icon: BookOpen,
    ...tones.book,
  },
  video: {
    label: 'Video',
    pluralName: 'videos',
    filterLabel: 'Watch',
    icon: CirclePlay,
    ...tones.video,
  },
  wiki: { label: 'Wiki', pluralName: 'articles', filterLabel: 'Know', icon: Globe, ...tones.wiki },
} as const;
