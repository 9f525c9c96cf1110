import { useRef, useState } from 'react';
import { ERROR_MESSAGES } from '@/domain/errorMessages';
import { getErrorCode, type ErrorCode } from '@/domain/errors';
import { CODE_LENGTH, parseCodeInput } from '@/domain/account/signIn';
import { playErrorHaptic, playSuccessHaptic } from '@/lib/haptics';
import { useAsyncAction } from '../useAsyncAction';
import { useErrorReporter } from '../useErrorReporter';
import { useServices } from '../useServices';
import { useSession } from '../useSession';

/** The errors about the code itself. After any other error, the same code can be sent again. */
const CODE_ERRORS: readonly ErrorCode[] = ['code_wrong', 'code_expired', 'code_attempts_exceeded'];

interface CodeVerification {
  code: string;
  fieldError: string | null;
  requestError: string | null;
  isPending: boolean;
  /** Submits the code as soon as it is complete. */
  changeText(text: string): void;
  submit(): void;
  reset(): void;
}

/** The second step of sign-in: exchanges the code that was sent to `email` for a session. */
export function useCodeVerification(email: string | null): CodeVerification {
  const { api, session } = useServices();
  const { disclaimerAcceptedAt } = useSession();
  const reportError = useErrorReporter();
  const [code, setCode] = useState('');
  const [fieldError, setFieldError] = useState<string | null>(null);
  const [requestError, setRequestError] = useState<string | null>(null);
  // A code works once, so a retry after `session.signIn` has failed reuses the token.
  const customTokenRef = useRef<string | null>(null);

  async function signIn(completeCode: string): Promise<void> {
    if (email === null || disclaimerAcceptedAt === null) return;
    const input = { email, code: completeCode, disclaimerAcceptedAt };
    customTokenRef.current ??= (await api.call('verifyCode', input)).customToken;
    await session.signIn(customTokenRef.current);
    playSuccessHaptic();
  }

  function showError(error: Error): void {
    const errorCode = getErrorCode(error);
    if (CODE_ERRORS.includes(errorCode)) {
      setCode('');
      setFieldError(ERROR_MESSAGES[errorCode]);
    } else {
      setRequestError(ERROR_MESSAGES[errorCode]);
    }
    playErrorHaptic();
    reportError(error);
  }

  const verification = useAsyncAction(signIn, showError);

  function updateCode(nextCode: string): void {
    setCode(nextCode);
    setFieldError(null);
    setRequestError(null);
    if (nextCode.length === CODE_LENGTH) void verification.run(nextCode);
  }

  return {
    code,
    fieldError,
    requestError,
    isPending: verification.isPending,
    changeText(text): void {
      const nextCode = parseCodeInput(text, code);
      if (nextCode !== code && !verification.isPending) updateCode(nextCode);
    },
    submit(): void {
      if (code.length === CODE_LENGTH) updateCode(code);
      else setFieldError('Enter all six digits from the email.');
    },
    reset(): void {
      customTokenRef.current = null;
      updateCode('');
    },
  };
}
