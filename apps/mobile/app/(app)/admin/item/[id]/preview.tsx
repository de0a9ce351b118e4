export { PreviewScreen as default } from '@/features/admin/preview/PreviewScreen';
