import { router, type Href } from 'expo-router';

/** From a screen above the tabs, `navigate` would push a second copy of them. */
export function openTab(href: Href): void {
  if (router.canDismiss()) router.dismissTo(href);
  else router.navigate(href);
}

export const BROWSE_FEED_ACTION = { label: 'Browse the feed', onPress: () => openTab('/') };
export const OPEN_LIBRARY_ACTION = { label: 'Open my library', onPress: () => openTab('/library') };
