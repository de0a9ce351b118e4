import * as Linking from 'expo-linking';
import { toast } from 'sonner-native';

import { openItem } from '@/features/navigation/openItem';

const WEB_URL = /^https?:\/\/[^\s/]/i;
const ITEM_URL = /^tangent:\/\/item\/([\w-]+)$/;

/** Returns the function that opens `url`, or undefined unless it is a web page or an item. */
export function getLinkHandler(url: string | null | undefined): (() => void) | undefined {
  const itemId = url?.match(ITEM_URL)?.[1];
  if (itemId) return () => openItem(itemId);
  if (!url || !WEB_URL.test(url)) return undefined;
  return () => void Linking.openURL(url).catch(() => toast.error("Couldn't open this link"));
}
