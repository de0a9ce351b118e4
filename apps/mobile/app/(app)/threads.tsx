export { HistoryScreen as default } from '@/features/assistant/history/HistoryScreen';
