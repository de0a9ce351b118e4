export { SharedLinkScreen as default } from '@/features/sharing/SharedLinkScreen';
