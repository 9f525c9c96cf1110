import { openApp } from '../support/browser';
import { fillFields, pressButton, waitForText } from './actions';
import { captureState, failCallable, stallCallable, stubCallable } from './capture';

const EMAIL = 'long-term.investor@example.com';

it('disclaimer', async () => {
  const page = await openApp();
  await waitForText(page, 'Hypothetical, always');
  await captureState(page, 'disclaimer');
});

it('email step', async () => {
  const page = await openApp({ hasAcceptedDisclaimer: true });
  await waitForText(page, 'Sign in to Squall');
  await captureState(page, 'sign-in-email');

  await fillFields(page, { Email: 'investor@example' });
  await pressButton(page, 'Send code');
  await captureState(page, 'sign-in-email-invalid');

  await fillFields(page, { Email: EMAIL });
  await failCallable(page, 'requestCode', 'network');
  await pressButton(page, 'Send code');
  await waitForText(page, 'We couldn’t reach Squall');
  await captureState(page, 'sign-in-email-unreachable');

  await stallCallable(page, 'requestCode');
  await pressButton(page, 'Send code');
  await waitForText(page, 'taking longer than usual');
  await captureState(page, 'sign-in-email-slow');
});

it('code step', async () => {
  const page = await openApp({ hasAcceptedDisclaimer: true });
  await stubCallable(page, 'requestCode', {});
  await fillFields(page, { Email: EMAIL });
  await pressButton(page, 'Send code');
  await fillFields(page, { 'Sign-in code': '482' });
  await captureState(page, 'sign-in-code');

  await failCallable(page, 'verifyCode', 'code_wrong');
  await fillFields(page, { 'Sign-in code': '482913' });
  await waitForText(page, 'That code isn’t right');
  await captureState(page, 'sign-in-code-wrong');

  await failCallable(page, 'verifyCode', 'code_expired');
  await fillFields(page, { 'Sign-in code': '482914' });
  await waitForText(page, 'That code has expired');
  await captureState(page, 'sign-in-code-expired');

  await failCallable(page, 'verifyCode', 'network');
  await fillFields(page, { 'Sign-in code': '482915' });
  await waitForText(page, 'We couldn’t reach Squall');
  await captureState(page, 'sign-in-code-unreachable');
});
