import { screen, userEvent } from 'expo-router/testing-library';
import { AppError, type ErrorCode } from '@/domain/errors';
import type { AppServices } from '@/lib/services';
import { neverRespond } from '../support/fakeRunApi';
import { fillFields, pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { createClientHeaders, createEmail, readSignInCode } from '../support/signIn';

const NETWORK_MESSAGE = 'We couldn’t reach Squall. Check your connection and try again.';

afterEach(() => jest.restoreAllMocks());

async function openSignIn() {
  const clientHeaders = createClientHeaders();
  jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation((url, options) =>
      nodeRuntime.fetch(url, { ...options, headers: { ...options?.headers, ...clientHeaders } }),
    );
  return { app: await renderApp({ hasAcceptedDisclaimer: true }), email: createEmail() };
}

async function submitEmail(email: string) {
  await fillFields({ Email: email });
  await pressButton('Send code');
}

async function openCodeStep() {
  const { app, email } = await openSignIn();
  await submitEmail(email);
  const codeField = await screen.findByLabelText('Sign-in code');
  const code = await readSignInCode(email);
  return { app, email, codeField, code, wrongCode: code === '000000' ? '111111' : '000000' };
}

function failNextCall({ api }: AppServices, errorCode: ErrorCode = 'network') {
  jest.spyOn(api, 'call').mockRejectedValueOnce(new AppError(errorCode, 'The call failed'));
}

function findTabs() {
  return screen.findByText(/Add your first portfolio/);
}

describe('the email step', () => {
  it('shows an error beside an invalid address', async () => {
    await openSignIn();

    await submitEmail('investor@example');

    expect(screen.getByRole('alert')).toHaveTextContent(/Enter an email address/);
  });

  it('keeps the address and offers a retry when the server is unreachable', async () => {
    const { app, email } = await openSignIn();
    failNextCall(app.services);
    await submitEmail(email);
    await screen.findByText(NETWORK_MESSAGE);

    await pressButton('Send code');

    expect(await screen.findByText(email)).toBeOnTheScreen();
  });

  it('says when the request is slow', async () => {
    const { app, email } = await openSignIn();
    jest.spyOn(app.services.api, 'call').mockImplementationOnce(neverRespond);

    await submitEmail(email);

    expect(await screen.findByText('This is taking longer than usual…')).toBeOnTheScreen();
  });
});

describe('the code step', () => {
  it('opens the Portfolios tab when the sixth digit is typed', async () => {
    const { code, codeField } = await openCodeStep();

    await userEvent.type(codeField, code);

    await findTabs();
    expect(screen).toHavePathname('/');
  });

  it('accepts a pasted code with spaces', async () => {
    const { code, codeField } = await openCodeStep();

    await userEvent.paste(codeField, code.replace(/\d{3}/g, ' $& '));

    expect(await findTabs()).toBeOnTheScreen();
  });

  it('asks the system for one-time-code autofill', async () => {
    const { codeField } = await openCodeStep();

    expect(codeField).toHaveProp('autoComplete', 'one-time-code');
  });

  it('keeps the session after a restart', async () => {
    const { app, code, email, codeField } = await openCodeStep();
    await userEvent.paste(codeField, code);
    await findTabs();

    await app.restart('/account');

    expect(await screen.findByText(email)).toBeOnTheScreen();
  });

  it('clears a wrong code and says that it is wrong', async () => {
    const { wrongCode, codeField } = await openCodeStep();

    await userEvent.paste(codeField, wrongCode);

    expect(await screen.findByRole('alert')).toHaveTextContent(/That code isn’t right/);
    expect(codeField).toHaveDisplayValue('');
  });

  it('does not report a wrong code as a crash', async () => {
    const { app, wrongCode, codeField } = await openCodeStep();

    await userEvent.paste(codeField, wrongCode);
    await screen.findByRole('alert');

    expect(app.services.crashReporter.reportError).not.toHaveBeenCalled();
  });

  it('says that a code has expired', async () => {
    const { app, code, codeField } = await openCodeStep();
    failNextCall(app.services, 'code_expired');

    await userEvent.paste(codeField, code);

    expect(await screen.findByRole('alert')).toHaveTextContent(/That code has expired/);
  });

  it('keeps the code for a retry when the server is unreachable', async () => {
    const { app, code, codeField } = await openCodeStep();
    failNextCall(app.services);
    await userEvent.paste(codeField, code);
    await screen.findByText(NETWORK_MESSAGE);

    await pressButton('Sign in');

    expect(await findTabs()).toBeOnTheScreen();
  });

  it('needs no new code when the connection fails after verification', async () => {
    const { app, code, codeField } = await openCodeStep();
    const error = new AppError('network', 'No response');
    jest.spyOn(app.services.session, 'signIn').mockRejectedValueOnce(error);
    await userEvent.paste(codeField, code);
    await screen.findByText(NETWORK_MESSAGE);

    await pressButton('Sign in');

    expect(await findTabs()).toBeOnTheScreen();
  });

  it('disables resend during the countdown', async () => {
    await openCodeStep();

    expect(screen.getByRole('button', { name: /^Resend in \d+ s$/ })).toBeDisabled();
  });

  it('signs in with a code that is resent after the countdown', async () => {
    const { email, codeField } = await openCodeStep();
    const getRealTimeMs = Date.now;
    jest.spyOn(Date, 'now').mockImplementation(() => getRealTimeMs() + 30_000);

    await pressButton('Resend code');
    await screen.findByText('We sent a new code.');
    await userEvent.paste(codeField, await readSignInCode(email));

    expect(await findTabs()).toBeOnTheScreen();
  });

  it('returns to the entered address with Change email', async () => {
    const { email } = await openCodeStep();

    await pressButton('Change email');

    expect(screen.getByLabelText('Email')).toHaveDisplayValue(email);
  });
});
