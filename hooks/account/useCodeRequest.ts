import { useState } from 'react';
import { ERROR_MESSAGES } from '@/domain/errorMessages';
import { getErrorCode } from '@/domain/errors';
import { emailSchema } from '@/domain/account/signIn';
import { useAsyncAction } from '../useAsyncAction';
import { useErrorReporter } from '../useErrorReporter';
import { useServices } from '../useServices';
import { useCountdown } from './useCountdown';

const RESEND_DELAY_SECONDS = 30;

interface CodeRequest {
  emailText: string;
  /** The address that has been sent a code, or null while the user is still entering one. */
  recipient: string | null;
  fieldError: string | null;
  requestError: string | null;
  isPending: boolean;
  resendDelaySeconds: number;
  changeText(text: string): void;
  /** Sends a code to `emailText`, and calls `onSent` on success. */
  sendCode(onSent: () => void): void;
  clearErrors(): void;
  clearRecipient(): void;
}

/** The first step of sign-in: an email address, and the request for its code. */
export function useCodeRequest(): CodeRequest {
  const { api } = useServices();
  const [emailText, setEmailText] = useState('');
  const [recipient, setRecipient] = useState<string | null>(null);
  const [fieldError, setFieldError] = useState<string | null>(null);
  const resendCountdown = useCountdown();

  const request = useAsyncAction(async (email: string, onSent: () => void) => {
    await api.call('requestCode', { email });
    setEmailText(email);
    setRecipient(email);
    resendCountdown.start(RESEND_DELAY_SECONDS);
    onSent();
  }, useErrorReporter());

  function clearErrors(): void {
    setFieldError(null);
    request.clearError();
  }

  return {
    emailText,
    recipient,
    fieldError,
    requestError: request.error && ERROR_MESSAGES[getErrorCode(request.error)],
    isPending: request.isPending,
    resendDelaySeconds: resendCountdown.remainingSeconds,
    clearErrors,
    changeText(text): void {
      setEmailText(text);
      clearErrors();
    },
    sendCode(onSent): void {
      const email = emailSchema.safeParse(emailText).data;
      if (email) void request.run(email, onSent);
      else setFieldError('Enter an email address, like name@example.com.');
    },
    clearRecipient(): void {
      setRecipient(null);
      clearErrors();
    },
  };
}
