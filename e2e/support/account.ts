import { randomUUID } from 'node:crypto';

import type { Card, Profile, SignInResponse } from '../../apps/mobile/src/api/generated/schema';
import type { ApiServer } from './apiServer';

export interface AccountOptions {
  tier?: 'free' | 'premium';
  role?: 'learner' | 'editor';
  /** Pass [] for a user who has not finished onboarding. */
  interests?: string[];
}

export interface Account extends SignInResponse {
  email: string;
  /** Calls the API as this user, as another device would. */
  sendRequest<Body>(method: string, route: string, data?: unknown): Promise<Body>;
  /** The first feed page, optionally of one type. */
  listCards(type?: Card['type']): Promise<Card[]>;
}

const DEFAULT_INTERESTS = ['philosophy', 'science', 'history'];

/** The dev server gives premium+NAME and editor+NAME addresses that tier and role. */
export function generateEmail({ tier = 'free', role = 'learner' }: AccountOptions = {}): string {
  return `${role === 'editor' ? role : tier}+${randomUUID().slice(0, 8)}@example.com`;
}

export async function createAccount(
  server: ApiServer,
  options: AccountOptions = {},
): Promise<Account> {
  const email = generateEmail(options);
  const session = await server.createSession(email);
  const sendRequest = <Body>(method: string, route: string, data?: unknown) =>
    server.sendRequest<Body>(method, route, { token: session.token, data });
  const { interests = DEFAULT_INTERESTS } = options;
  return {
    email,
    token: session.token,
    user:
      interests.length > 0
        ? await sendRequest<Profile>('PATCH', '/me', { interests })
        : session.user,
    sendRequest,
    listCards: async (type) =>
      (await sendRequest<{ items: Card[] }>('GET', type ? `/feed?type=${type}` : '/feed')).items,
  };
}
