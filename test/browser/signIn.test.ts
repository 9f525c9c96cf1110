import { openApp } from '../support/browser';
import { requestSignInCode } from '../support/signIn';

it('signs a new user in through the dev entry points', async () => {
  const page = await openApp();
  await page.getByRole('button', { name: 'I understand and agree' }).click();
  const { email, code } = await requestSignInCode(page);

  await page.keyboard.type(code);
  await page.getByRole('tab', { name: 'Account' }).click();

  expect(await page.getByText(email).textContent()).toBe(email);
});
