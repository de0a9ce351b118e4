/**
 * Session tokens. A signed-in user's key is the user id, so that a token is never paired with
 * another user's stored data.
 */
export interface TokenStore {
  getToken(key: string): Promise<string | null>;
  setToken(key: string, token: string): Promise<void>;
  deleteToken(key: string): Promise<void>;
}
