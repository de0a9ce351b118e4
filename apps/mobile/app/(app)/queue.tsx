export { QueueScreen as default } from '@/features/player/QueueScreen';
