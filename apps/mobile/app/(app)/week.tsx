export { WeekScreen as default } from '@/features/activity/WeekScreen';
