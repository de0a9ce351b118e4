import * as v from 'valibot';

const apiUrlSchema = v.pipe(v.string(), v.url(), v.regex(/^https?:\/\/[^?#]+$/));

/** Validates the API's base URL and removes trailing slashes. */
export function parseApiUrl(value: string | undefined): string {
  if (!v.is(apiUrlSchema, value)) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an http or https URL without a query; received ${JSON.stringify(value)}.`,
    );
  }
  return value.replace(/\/+$/, '');
}
