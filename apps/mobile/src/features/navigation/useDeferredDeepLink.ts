import { parse, useLinkingURL } from 'expo-linking';
import { router, type Href } from 'expo-router';
import { useEffect, useRef } from 'react';

const APP_SCHEME = 'tangent';
const ENTRY_PATHS = ['', 'sign-in', 'verify', 'interests'];

/** Returns the route that a link opens, or null if it only opens the app. */
function parseDeepLink(url: string): Href | null {
  const { scheme, hostname, path, queryParams } = parse(url);
  // In tangent://item/42, the first path segment parses as the host name.
  const routePath = [scheme === APP_SCHEME && hostname, path].filter(Boolean).join('/');
  if (ENTRY_PATHS.includes(routePath)) return null;
  return { pathname: `/${routePath}`, params: queryParams ?? {} };
}

/** Opens a link that the route guard refused, once `canOpenLinks` becomes true. */
export function useDeferredDeepLink(canOpenLinks: boolean): void {
  const url = useLinkingURL();
  const lastUrl = useRef<string | null>(null);
  const deferredRoute = useRef<Href | null>(null);

  useEffect(() => {
    if (url && url !== lastUrl.current && !canOpenLinks) deferredRoute.current = parseDeepLink(url);
    lastUrl.current = url;
    if (canOpenLinks && deferredRoute.current) {
      router.push(deferredRoute.current);
      deferredRoute.current = null;
    }
  }, [canOpenLinks, url]);
}
