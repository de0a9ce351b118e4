export { ConsoleScreen as default } from '@/features/admin/console/ConsoleScreen';
