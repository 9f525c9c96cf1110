import { randomUUID } from 'node:crypto';
import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { buildSucceededRun } from '../builders';
import { buildResultFromPositions } from '../resultViews';
import { seedRun } from '../seed';
import { getAppFirestore, seedUser } from '../support/emulators';
import { neverRespond, rejectWith } from '../support/fakeRunApi';
import { pressButton } from '../support/interactions';
import { interceptCallables } from '../support/interceptCallables';
import { renderApp } from '../support/renderApp';

async function openResult(subpath = '', options: Parameters<typeof renderApp>[0] = {}) {
  const user = await seedUser();
  const result = buildResultFromPositions([
    { ticker: 'BHP', unitPrice: '800', pctChange: '-10' },
    {
      ticker: 'BTC',
      exchange: 'Crypto',
      unitPrice: '200',
      pctChange: '-30',
      benchmarkId: 'bitcoin',
    },
  ]);
  await seedRun(getAppFirestore(), user.id, buildSucceededRun(result));
  const app = await renderApp({ user, path: `/result/${result.runId}${subpath}`, ...options });
  return { app, result };
}

/** Replaces the first `getRun` response with that of `respond`. */
function interceptFirstLoad(respond: () => Promise<never>) {
  return interceptCallables({
    getRun: jest.fn((callServer) => callServer()).mockImplementationOnce(respond),
  });
}

describe('Result', () => {
  it('shows the overall change with the disclaimer', async () => {
    await openResult();

    expect(await screen.findByText('−A$140.00')).toBeOnTheScreen();
    expect(screen.getByText(/^Hypothetical\. Not financial/)).toBeOnTheScreen();
  });

  it('shows a skeleton while loading', async () => {
    await openResult('', { services: interceptFirstLoad(neverRespond) });

    expect(
      await screen.findByRole('progressbar', { name: 'Loading the result' }),
    ).toBeOnTheScreen();
  });

  it('loads on a retry after a failure', async () => {
    await openResult('', { services: interceptFirstLoad(rejectWith('internal')) });

    await pressButton('Try again');

    expect(await screen.findByText('−A$140.00')).toBeOnTheScreen();
  });

  it('explains that an uncached result needs a connection', async () => {
    await openResult('', { isOnline: false });

    expect(
      await screen.findByText('Connect to the internet to see this result.'),
    ).toBeOnTheScreen();
  });

  it('leads from an unknown result to Scenarios', async () => {
    await renderApp({ user: await seedUser(), path: `/result/${randomUUID()}` });

    await pressButton('Go to Scenarios');

    await waitFor(() => expect(screen).toHavePathname('/scenarios'));
  });

  it('opens the composer with the same scenario on Run again', async () => {
    const { result } = await openResult();

    await pressButton('More actions');
    await pressButton('Run again');

    await waitFor(() => expect(screen).toHavePathname('/scenario/new'));
    expect(screen).toHaveSearchParams(
      expect.objectContaining({
        portfolioId: result.portfolioSnapshot.id,
        prompt: result.prompt,
      }),
    );
  });
});

describe('past episodes', () => {
  it('lists the worst episode first', async () => {
    await openResult();

    await pressButton('All 17 past episodes');
    await screen.findByText('17 episodes, worst first');

    expect(screen.getAllByRole('button', { name: /Covers/ })[0]).toHaveAccessibleName(
      /^The global financial crisis.*Covers 80\.0% · Leaves out BTC$/,
    );
  });

  it('opens an episode’s breakdown by holding', async () => {
    await openResult('/history');

    await pressButton(/^The global financial crisis/);

    expect(await screen.findByText('Bitcoin: no figure for this period')).toBeOnTheScreen();
  });

  it('redirects an unknown episode to the list', async () => {
    await openResult('/episode?episodeId=unlisted');

    expect(await screen.findByText('17 episodes, worst first')).toBeOnTheScreen();
  });
});

describe('Try a different mix', () => {
  it('recalculates the projection while offline', async () => {
    const { app } = await openResult();
    await screen.findByText('−A$140.00');
    await app.setOnline(false);

    await pressButton(/^Change the weights/);
    await pressButton('Lower BTC');

    expect(
      screen.getByLabelText('AI projection: original −14.0%, new mix −13.7%'),
    ).toBeOnTheScreen();
  });

  it('cannot raise a holding without cash', async () => {
    await openResult('/mix');

    expect(await screen.findByRole('button', { name: 'Raise BHP' })).toBeDisabled();
  });

  it('raises a holding with the cash from another', async () => {
    await openResult('/mix');

    await pressButton('Lower BTC');
    await pressButton('Raise BHP');

    expect(screen.getByLabelText('BHP weight')).toHaveAccessibilityValue({ text: '81.0%' });
  });

  it('lowers a weight with a screen reader’s gesture', async () => {
    await openResult('/mix');

    fireEvent(await screen.findByLabelText('BTC weight'), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });

    expect(screen.getByText('Cash 1.0%')).toBeOnTheScreen();
  });

  it('restores the original weights on Reset', async () => {
    await openResult('/mix');
    await pressButton('Lower BTC');

    await pressButton('Reset');

    expect(screen.getByText('Cash 0%')).toBeOnTheScreen();
  });
});
