/** Storage keys that the browser preview shares with the end-to-end tests. */

export const API_URL_KEY = 'dev/apiUrl';

export const FONT_SCALE_KEY = 'dev/fontScale';

export const NOTIFICATIONS_KEY = 'dev/notifications';

/** 'granted' or 'denied'; absent until the app asks. */
export const NOTIFICATION_PERMISSION_KEY = 'dev/notificationPermission';

export const FILE_CACHE_NAME = 'dev/files';

export const FREE_BYTES_KEY = 'dev/freeBytes';

export const getTokenKey = (key: string) => `dev/token/${key}`;
