/** localStorage keys that the browser preview shares with the end-to-end tests. */

export const API_URL_KEY = 'dev/apiUrl';

export const getTokenKey = (userId: string) => `dev/token/${userId}`;
