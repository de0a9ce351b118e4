export { FollowedFeedsScreen as default } from '@/features/admin/feeds/FollowedFeedsScreen';
