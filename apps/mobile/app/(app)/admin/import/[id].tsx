export { EpisodePickerScreen as default } from '@/features/admin/feeds/EpisodePickerScreen';
