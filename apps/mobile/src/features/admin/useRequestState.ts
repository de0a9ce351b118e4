import { useState } from 'react';

import { mapFailure } from '@/api/failure';

/** The pending and failed states of a request that a form or a sheet sends. */
export function useRequestState() {
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function runRequest(sendRequest: () => Promise<unknown>): Promise<void> {
    setIsPending(true);
    setErrorMessage(null);
    await sendRequest().catch((error: unknown) => setErrorMessage(mapFailure(error).message));
    setIsPending(false);
  }

  return { isPending, errorMessage, setErrorMessage, runRequest };
}
