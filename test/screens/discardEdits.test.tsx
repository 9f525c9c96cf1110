import { screen, waitFor } from 'expo-router/testing-library';
import { AppError } from '@/domain/errors';
import { buildPortfolio } from '../builders';
import { seedPortfolio } from '../seed';
import { getAppFirestore, seedUser } from '../support/emulators';
import { fillFields, pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';

/** Renames the portfolio while every sync with an edit fails, and opens the confirmation. */
async function openDiscardDialog() {
  const user = await seedUser();
  const portfolio = await seedPortfolio(getAppFirestore(), user.id, buildPortfolio());
  await renderApp({
    user,
    path: `/portfolio/${portfolio.id}/settings`,
    services: ({ api }) => ({
      api: {
        call: (name, input) =>
          name === 'sync' && input.mutations.length > 0
            ? Promise.reject(new AppError('internal', 'Simulated failure'))
            : api.call(name, input),
      },
    }),
  });
  await fillFields({ Name: 'Retirement' });
  await pressButton('Save changes');
  await pressButton('Discard oldest change');
}

it('describes the edit before discarding it', async () => {
  await openDiscardDialog();

  expect(await screen.findByText(/You’ll lose:.*“Retirement” in AUD/s)).toBeOnTheScreen();
});

it('rolls the edit back after the confirmation', async () => {
  await openDiscardDialog();

  await pressButton('Discard');

  expect(await screen.findByText('Long term')).toBeOnTheScreen();
});

it('keeps the edit when the confirmation is declined', async () => {
  await openDiscardDialog();

  await pressButton('Keep trying');

  await waitFor(() => expect(screen.queryByText('Discard 1 change?')).toBeNull());
  expect(screen.getByText('1 change not synced yet')).toBeOnTheScreen();
});
