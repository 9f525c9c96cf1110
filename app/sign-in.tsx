import type { ReactElement } from 'react';
import { CodeStep } from '@/components/account/CodeStep';
import { EmailStep } from '@/components/account/EmailStep';
import { useAndroidBack } from '@/hooks/account/useAndroidBack';
import { useCodeRequest } from '@/hooks/account/useCodeRequest';
import { useCodeVerification } from '@/hooks/account/useCodeVerification';
import { useIsSlow } from '@/hooks/account/useIsSlow';
import { showToast } from '@/lib/toast';

export default function SignInScreen(): ReactElement {
  const request = useCodeRequest();
  const verification = useCodeVerification(request.recipient);
  const isSlow = useIsSlow(request.isPending || verification.isPending);
  useAndroidBack(request.recipient === null ? null : request.clearRecipient);

  function resendCode(): void {
    verification.reset();
    request.sendCode(() => showToast({ tone: 'success', message: 'We sent a new code.' }));
  }

  function changeCodeText(text: string): void {
    request.clearErrors();
    verification.changeText(text);
  }

  if (request.recipient === null) {
    return (
      <EmailStep
        emailText={request.emailText}
        fieldError={request.fieldError}
        requestError={request.requestError}
        isPending={request.isPending}
        isSlow={isSlow}
        onChangeText={request.changeText}
        onSubmit={() => request.sendCode(verification.reset)}
      />
    );
  }
  return (
    <CodeStep
      email={request.recipient}
      code={verification.code}
      fieldError={verification.fieldError}
      requestError={verification.requestError ?? request.requestError}
      isVerifying={verification.isPending}
      isResending={request.isPending}
      isSlow={isSlow}
      resendDelaySeconds={request.resendDelaySeconds}
      onChangeText={changeCodeText}
      onSubmit={verification.submit}
      onResend={resendCode}
      onChangeEmail={request.clearRecipient}
    />
  );
}
