import { router } from 'expo-router';

export const BROWSE_FEED_ACTION = { label: 'Browse the feed', onPress: () => router.navigate('/') };
