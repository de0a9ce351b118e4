export { AskScreen as default } from '@/features/assistant/AskScreen';
