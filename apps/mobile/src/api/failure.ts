import { isAxiosError } from 'axios';
import * as v from 'valibot';

const apiFailureSchema = v.object({
  kind: v.picklist(['offline', 'unauthorized', 'limit', 'notFound', 'rejected', 'busy', 'server']),
  /** The server's error code; for a 402 it is the Paywall's reason. */
  code: v.nullable(v.string()),
  /** Text to show to the user. */
  message: v.string(),
});

export type ApiFailure = v.InferOutput<typeof apiFailureSchema>;

const errorBodySchema = v.object({ error: v.object({ code: v.string(), message: v.string() }) });

const KIND_BY_STATUS: Partial<Record<number, ApiFailure['kind']>> = {
  401: 'unauthorized',
  402: 'limit',
  404: 'notFound',
  429: 'busy',
  503: 'busy',
};
const GATEWAY_STATUSES = [502, 503, 504];

const OFFLINE_FAILURE: ApiFailure = { kind: 'offline', code: null, message: "You're offline" };
const UNEXPECTED_FAILURE: ApiFailure = {
  kind: 'server',
  code: null,
  message: 'Something went wrong. Please try again.',
};

/** Maps an axios error, an RTK Query `error` or any thrown value to an ApiFailure. */
export function mapFailure(error: unknown): ApiFailure {
  if (v.is(apiFailureSchema, error)) return error;
  if (!isAxiosError<unknown>(error)) return UNEXPECTED_FAILURE;
  if (!error.response) return OFFLINE_FAILURE;

  const { status, data } = error.response;
  if (!v.is(errorBodySchema, data)) {
    // A proxy or a Wi-Fi sign-in page answered, so the status says nothing about the request.
    return status < 400 || GATEWAY_STATUSES.includes(status) ? OFFLINE_FAILURE : UNEXPECTED_FAILURE;
  }
  const kind = KIND_BY_STATUS[status] ?? (status >= 500 ? 'server' : 'rejected');
  return { kind, code: data.error.code, message: data.error.message };
}
