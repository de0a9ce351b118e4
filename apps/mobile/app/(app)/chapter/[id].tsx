export { ChapterScreen as default } from '@/features/book/ChapterScreen';
