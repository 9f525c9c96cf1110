/** Records the sign-in codes that it is asked to send. */
export function createFakeMailer() {
  const messages: { email: string; code: string }[] = [];

  function getLatestCode() {
    const message = messages.at(-1);
    if (!message) throw new Error('No sign-in code has been sent');
    return message.code;
  }

  return {
    messages,
    getLatestCode,
    /** Returns six digits that differ from the latest code. */
    getWrongCode: () => (getLatestCode() === '000000' ? '111111' : '000000'),
    async sendSignInCode(email: string, code: string) {
      messages.push({ email, code });
    },
  };
}
