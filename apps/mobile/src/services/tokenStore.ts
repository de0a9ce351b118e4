/** Session tokens by user id, so that a token is never paired with another user's stored data. */
export interface TokenStore {
  getToken(userId: string): Promise<string | null>;
  setToken(userId: string, token: string): Promise<void>;
  deleteToken(userId: string): Promise<void>;
}
