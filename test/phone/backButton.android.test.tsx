import { screen, waitFor } from 'expo-router/testing-library';
import { fillFields, pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { navigateTo, openPortfoliosTab, openScreen, portfolioPath, resultPath } from './openScreen';
import { pressAndroidBack } from './systemEvents';

it('returns from another tab to Portfolios', async () => {
  await openPortfoliosTab();
  await navigateTo('/account');

  await pressAndroidBack();

  expect(screen).toHavePathname('/');
});

it('ends the selection on Saved', async () => {
  await openPortfoliosTab();
  await navigateTo('/saved');
  await pressButton('Select results to compare');

  await pressAndroidBack();

  expect(screen.getByRole('button', { name: 'Select results to compare' })).toBeOnTheScreen();
});

it('closes a sheet and keeps its screen', async () => {
  await openScreen(resultPath);
  await pressButton('Share');

  await pressAndroidBack();

  await waitFor(() => expect(screen.queryByText('Share this result')).not.toBeOnTheScreen());
  expect(screen).toHavePathname(resultPath);
});

it('asks before it discards a correction to an imported row', async () => {
  await openScreen(`${portfolioPath}/import`);
  await fillFields({ 'Or paste rows': 'CBA.AX 2 158' });
  await pressButton('Preview rows');
  await pressButton(/^CBA/);
  await fillFields({ Quantity: '3' });

  await pressAndroidBack();

  expect(await screen.findByText('Discard your changes to this row?')).toBeOnTheScreen();
});

it('returns from the sign-in code to the entered address', async () => {
  await renderApp({ hasAcceptedDisclaimer: true, services: { api: { call: async () => ({}) } } });
  await fillFields({ Email: 'investor@example.com' });
  await pressButton('Send code');
  await screen.findByLabelText('Sign-in code');

  await pressAndroidBack();

  expect(screen.getByLabelText('Email')).toHaveDisplayValue('investor@example.com');
});
