import * as Clipboard from 'expo-clipboard';
import { useEffect, useState } from 'react';
import { toast } from 'sonner-native';

import { mapFailure } from '@/api/failure';
import { useRequestCodeMutation, useVerifyCodeMutation } from '@/features/session/sessionApi';
import { playHaptic } from '@/theme';

import { getFormErrorMessage } from './formErrorMessage';
import { CODE_LENGTH, extractCode } from './signInCode';

const RESEND_DELAY_SEC = 30;

/** Counts down to a deadline, so that time spent in the mail app counts too. */
function useCountdown(): [remainingSec: number, start: (durationSec: number) => void] {
  const [deadline, setDeadline] = useState(0);
  const [remainingSec, setRemainingSec] = useState(0);
  const isRunning = remainingSec > 0;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(
      () => setRemainingSec(Math.max(0, Math.round((deadline - Date.now()) / 1000))),
      1000,
    );
    return () => clearInterval(timer);
  }, [deadline, isRunning]);

  function startCountdown(durationSec: number) {
    setDeadline(Date.now() + durationSec * 1000);
    setRemainingSec(durationSec);
  }
  return [remainingSec, startCountdown];
}

/** After a successful verification, the route guard leaves the screen. */
export function useCodeVerification(email: string) {
  const [code, setCode] = useState('');
  const [error, setError] = useState<unknown>(null);
  const [resendDelaySec, startResendDelay] = useCountdown();
  const [verifyCode, { isLoading: isVerifying }] = useVerifyCodeMutation();
  const [requestCode, { isLoading: isResending }] = useRequestCodeMutation();

  async function submitCode(submittedCode: string) {
    setError(null);
    const result = await verifyCode({ email, code: submittedCode });
    playHaptic(result.error ? 'error' : 'success');
    if (result.error) setError(result.error);
  }

  function changeCode(nextCode: string) {
    if (isVerifying || nextCode === code) return;
    setCode(nextCode);
    setError(null);
    if (nextCode.length === CODE_LENGTH) void submitCode(nextCode);
  }

  async function pasteCode() {
    const pastedCode = extractCode(await Clipboard.getStringAsync().catch(() => ''));
    if (pastedCode.length === CODE_LENGTH) changeCode(pastedCode);
    else toast('Copy the code from your email first');
  }

  async function resendCode() {
    const result = await requestCode({ email });
    setError(result.error ?? null);
    if (result.error) return;
    setCode('');
    startResendDelay(RESEND_DELAY_SEC);
    toast.success('We sent you a new code');
  }

  return {
    code,
    errorMessage: error ? getFormErrorMessage(error) : null,
    isCodeInvalid: error !== null && mapFailure(error).kind === 'unauthorized',
    isVerifying,
    isResending,
    resendDelaySec,
    changeCode,
    pasteCode,
    resendCode,
    submitCode: () => submitCode(code),
  };
}
