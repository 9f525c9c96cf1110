import { router } from 'expo-router';
import { act, screen, waitFor } from 'expo-router/testing-library';
import type { AppServices } from '@/lib/services';
import { buildHolding, buildPortfolio, buildResult, buildSucceededRun } from '../builders';
import { seedPortfolio, seedRun } from '../seed';
import { createCustomToken, getAppFirestore, seedUser } from '../support/emulators';
import { fillFields, pressButton, pressControl } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { buildTitledResult, seedUserWithSavedResults } from '../support/savedResultFixtures';

async function saveOpenResult(name: string) {
  await pressButton('Save');
  await fillFields({ Name: name });
  await pressButton('Save result');
  await screen.findByRole('button', { name: 'Saved, rename' });
  await waitFor(() => expect(screen.queryByLabelText('Name')).toBeNull());
}

function waitUntilStored({ storage }: AppServices, runId: string) {
  return waitFor(async () =>
    expect(await storage.getAllKeys()).toContainEqual(expect.stringContaining(`result/${runId}`)),
  );
}

it('acceptance 8: two saved results compare by holding, with a dash for a missing one', async () => {
  const user = await seedUser();
  const spikeResult = buildTitledResult('Rate spike', { BHP: '-10', CBA: '-4' });
  const cutResult = buildTitledResult('Rate cut', { BHP: '5' });
  await seedRun(getAppFirestore(), user.id, buildSucceededRun(spikeResult));
  await seedRun(getAppFirestore(), user.id, buildSucceededRun(cutResult));
  await renderApp({ user, path: `/result/${spikeResult.runId}` });
  await saveOpenResult('Spike');
  await act(async () => router.replace(`/result/${cutResult.runId}`));
  await saveOpenResult('Cut');
  await act(async () => router.dismissTo('/saved'));

  await pressButton('Select results to compare');
  await pressControl('checkbox', /^Spike/);
  await pressControl('checkbox', /^Cut/);
  await pressButton('Compare 2 results');

  // (−10 − 4) / 2
  expect(await screen.findByLabelText('Overall, Spike: −7.0%')).toBeOnTheScreen();
  expect(screen.getByLabelText('Overall, Cut: +5.0%')).toBeOnTheScreen();
  expect(screen.getByLabelText('BHP on ASX, Spike: −10.0%, 60 confidence')).toBeOnTheScreen();
  expect(screen.getByLabelText('BHP on ASX, Cut: +5.0%, 60 confidence')).toBeOnTheScreen();
  expect(screen.getByLabelText('CBA on ASX, Cut: not held')).toHaveTextContent('—');
});

it('acceptance 9: a link opens signed out without private data, until it is revoked', async () => {
  const holding = buildHolding({ quantity: '137', unitPrice: '41' });
  const result = buildResult({ portfolio: buildPortfolio({ holdings: [holding] }) });
  const user = await seedUserWithSavedResults(result);
  const sharing = { shareLink: jest.fn(), sharePdf: jest.fn() };
  const app = await renderApp({ user, path: `/result/${result.runId}`, services: { sharing } });
  await pressButton('Share');
  await pressButton('Share link');
  await waitFor(() => expect(sharing.shareLink).toHaveBeenCalled());
  const token = sharing.shareLink.mock.calls[0][0].split('/s/')[1];
  await act(() => app.services.session.signOut());

  await app.restart(`/s/${token}`);

  expect(await screen.findByRole('button', { name: /ASX · BHP Group/ })).toHaveTextContent(
    /−10\.0%/,
  );
  expect(screen.getByRole('button', { name: 'Get the app' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Save|Share|Compare)/ })).toBeNull();
  // 137 × 41 = 5,617
  expect(screen.queryByText(/137|5,617|A\$|Long term|@/)).toBeNull();

  const customToken = await createCustomToken(user);
  await act(async () => {
    await app.services.session.signIn(customToken);
    await app.services.api.call('revokeShare', { token });
    await app.services.session.signOut();
  });
  await app.restart(`/s/${token}`);

  expect(await screen.findByText('This result is no longer shared.')).toBeOnTheScreen();
});

it('acceptance 10: offline, Saved lists the results and Analyse shows the toast', async () => {
  const result = buildTitledResult('Recession');
  const user = await seedUserWithSavedResults(result);
  await seedPortfolio(getAppFirestore(), user.id, buildPortfolio());
  const app = await renderApp({ user });
  await waitUntilStored(app.services, result.runId);
  await app.setOnline(false);

  await app.restart('/saved');

  expect(await screen.findByRole('button', { name: /^Recession.*−10\.0%/ })).toBeOnTheScreen();

  await act(async () => router.push('/scenario/new'));
  await pressControl('radio', 'Rate spike');
  await pressButton('Analyse');

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
});

it('acceptance 11: editing a quantity leaves a saved result’s figures unchanged', async () => {
  const holding = buildHolding({ quantity: '10', unitPrice: '45' });
  const portfolio = buildPortfolio({ holdings: [holding] });
  const result = buildResult({ portfolio });
  const user = await seedUserWithSavedResults(result);
  await seedPortfolio(getAppFirestore(), user.id, portfolio);
  await renderApp({ user, path: `/portfolio/${portfolio.id}` });
  await pressButton(/^BHP/);
  await fillFields({ Quantity: '1000' });
  await pressButton(/^Save/);
  await screen.findAllByText('A$45,000.00');

  await act(async () => router.dismissTo('/saved'));
  await pressButton(/^Rate spike.*−10\.0%/);

  // 10 × 45 × −10%
  expect(await screen.findAllByText(/−A\$45(\.00)?\b(?!,)/)).not.toHaveLength(0);
  expect(screen.queryByText(/A\$4,500/)).toBeNull();
});

it('shows a saved result’s reasoning offline, after one sync on a new device', async () => {
  const result = buildTitledResult('Recession');
  const user = await seedUserWithSavedResults(result);
  const app = await renderApp({ user });
  await waitUntilStored(app.services, result.runId);
  await app.setOnline(false);
  await app.restart('/saved');

  await pressButton(/^Recession/);
  await pressButton(/ASX · BHP Group/);

  expect(await screen.findByText(/Higher rates slow construction/)).toBeOnTheScreen();
});
