import { router } from 'expo-router';
import { act, screen, waitFor } from 'expo-router/testing-library';
import { fillFields, pressButton, pressControl } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { openScreen, portfolio, portfolioPath, resultPath } from './openScreen';
import { doubleTapButton } from './systemEvents';

describe('opens once', () => {
  it.each([
    [portfolioPath, 'Add holding'],
    [portfolioPath, 'Run scenario'],
    [resultPath, 'All 17 past episodes'],
  ])('from %s through %s', async (path, buttonName) => {
    await openScreen(path);
    await doubleTapButton(buttonName);

    await act(async () => router.back());

    expect(screen).toHavePathname(path);
  });

  it('from the composer through Analyse', async () => {
    await openScreen('/scenario/new');
    await fillFields({ Scenario: 'Rates rise. [dev:slow]' });
    await doubleTapButton('Analyse');

    await pressButton('Cancel');

    await waitFor(() => expect(screen).toHavePathname('/scenario/new'));
  });
});

describe('goes back once', () => {
  it.each([
    ['an unchanged portfolio', `${portfolioPath}/settings`, 'Save changes'],
    [
      'an unchanged holding',
      `${portfolioPath}/holding?holdingId=${portfolio.holdings[0].id}`,
      'Save holding',
    ],
    [
      'a deleted holding',
      `${portfolioPath}/holding?holdingId=${portfolio.holdings[0].id}`,
      'Delete holding',
    ],
    ['a missing holding', `${portfolioPath}/holding?holdingId=unknown`, 'Go back'],
    ['the paywall', '/paywall', 'Close'],
  ])('from %s', async (_name, path, buttonName) => {
    await openScreen(path);

    await doubleTapButton(buttonName);

    await waitFor(() => expect(screen).toHavePathname(portfolioPath));
  });
});

describe('submits once', () => {
  it('Send code', async () => {
    const api = { call: jest.fn(async () => ({})) };
    await renderApp({ hasAcceptedDisclaimer: true, services: { api } });
    await fillFields({ Email: 'investor@example.com' });

    await doubleTapButton('Send code');

    expect(api.call).toHaveBeenCalledTimes(1);
  });

  it('Create portfolio', async () => {
    await openScreen('/portfolio/new');
    await fillFields({ Name: 'Growth' });

    await doubleTapButton('Create portfolio');
    await screen.findByText(/^Add your stocks/);
    await act(async () => router.dismissTo('/'));

    expect(await screen.findAllByText('Growth')).toHaveLength(1);
  });

  it('Analyse', async () => {
    const app = await openScreen('/scenario/new');
    await fillFields({ Scenario: 'Rates rise by two points.' });

    await doubleTapButton('Analyse');

    await screen.findByRole('button', { name: 'Save' });
    expect(app.countCalls('runScenario')).toBe(1);
  });

  it('Rename', async () => {
    const app = await openScreen(resultPath);
    await pressButton('Saved, rename');
    await fillFields({ Name: 'Deep recession' });

    await doubleTapButton('Rename');

    await screen.findByText('Saved as “Deep recession”');
    expect(app.countCalls('saveResult')).toBe(1);
  });

  it('Share link', async () => {
    const app = await openScreen(resultPath);
    await pressButton('Share');

    await doubleTapButton('Share link');

    await waitFor(() => expect(app.services.sharing.shareLink).toHaveBeenCalled());
    expect(app.countCalls('createShare')).toBe(1);
  });

  it('Send report', async () => {
    const app = await openScreen(resultPath);
    await pressButton('More actions');
    await pressButton(/^Report this result/);
    await pressControl('radio', 'Offensive');

    await doubleTapButton('Send report');

    await screen.findByText('Report sent. Thank you.');
    expect(app.countCalls('reportResult')).toBe(1);
  });

  it('Subscribe', async () => {
    const app = await openScreen('/paywall', 'free');
    const purchase = jest.spyOn(app.services.billing, 'purchase');

    await doubleTapButton(/^Subscribe for/);

    await waitFor(() => expect(screen).toHavePathname(portfolioPath));
    expect(purchase).toHaveBeenCalledTimes(1);
  });

  it('Delete permanently', async () => {
    const app = await openScreen('/delete-account');
    await pressButton('Delete my account');

    await doubleTapButton('Delete permanently');

    await screen.findByText('Your account has been deleted.');
    expect(app.countCalls('deleteAccount')).toBe(1);
  });
});
