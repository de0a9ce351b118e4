import { useRef, useState } from 'react';

import { useAppDispatch } from '@/store/hooks';
import type { AppThunk } from '@/store/types';

import type { BillingOutcome } from './billingThunks';

/** Runs one purchase or restore at a time, and keeps the outcome of the last one. */
export function useBillingAction() {
  const dispatch = useAppDispatch();
  // The ref also stops a second tap that arrives before the next render.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [outcome, setOutcome] = useState<BillingOutcome>();

  async function runAction(action: AppThunk<Promise<BillingOutcome>>): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    setOutcome(undefined);
    setOutcome(await dispatch(action));
    setIsRunning(false);
    isRunningRef.current = false;
  }

  return { runAction, isRunning, outcome };
}

export type BillingAction = ReturnType<typeof useBillingAction>;
