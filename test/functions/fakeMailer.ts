/** Records the sign-in codes that it is asked to send. */
export function createFakeMailer() {
  const messages: { email: string; code: string }[] = [];
  return {
    messages,
    async sendSignInCode(email: string, code: string) {
      messages.push({ email, code });
    },
    getLatestCode: () => messages[messages.length - 1].code,
    /** Returns six digits that differ from the latest code. */
    getWrongCode: () => (messages[messages.length - 1].code === '000000' ? '111111' : '000000'),
  };
}
