export { ReviewScreen as default } from '@/features/admin/review/ReviewScreen';
