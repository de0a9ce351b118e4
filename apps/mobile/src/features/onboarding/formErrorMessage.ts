import { mapFailure } from '@/api/failure';

export function getFormErrorMessage(error: unknown): string {
  const { kind, message } = mapFailure(error);
  return kind === 'offline' ? `${message}. Check your connection and try again.` : message;
}
