export { CollectionOrderScreen as default } from '@/features/collections/CollectionOrderScreen';
