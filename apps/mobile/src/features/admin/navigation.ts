import { router } from 'expo-router';

export function openReview(itemId: string): void {
  router.push(`/admin/item/${itemId}`);
}

export function returnToConsole(): void {
  router.dismissTo('/admin');
}
