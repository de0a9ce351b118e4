export { FeaturedScreen as default } from '@/features/feed/FeaturedScreen';
