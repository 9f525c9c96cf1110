import { screen, userEvent, waitFor } from 'expo-router/testing-library';
import { getRootCollection } from '@/functions/src/collections';
import { buildSucceededRun } from '../builders';
import { seedRun } from '../seed';
import { getAppFirestore } from '../support/emulators';
import { pressButton, pressControl } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { buildTitledResult, seedUserWithSavedResults } from '../support/savedResultFixtures';

async function openSavedTab(...titles: string[]) {
  const user = await seedUserWithSavedResults(...titles.map((title) => buildTitledResult(title)));
  return renderApp({ user, path: '/saved' });
}

async function openResult() {
  const result = buildTitledResult('Recession');
  const user = await seedUserWithSavedResults();
  await seedRun(getAppFirestore(), user.id, buildSucceededRun(result));
  const sharing = { shareLink: jest.fn(), sharePdf: jest.fn() };
  const app = await renderApp({ user, path: `/result/${result.runId}`, services: { sharing } });
  await screen.findByRole('button', { name: 'Save' });
  return { app, sharing, user };
}

describe('Saved', () => {
  it('renames a result', async () => {
    await openSavedTab('Recession');
    await pressButton('Actions for Recession');
    await pressButton('Rename');

    await userEvent.type(await screen.findByLabelText('Name'), ' 2027', { submitEditing: true });

    expect(await screen.findByRole('button', { name: /^Recession 2027/ })).toBeOnTheScreen();
  });

  it('shows the empty state after the last result is deleted', async () => {
    await openSavedTab('Recession');
    await pressButton('Actions for Recession');
    await pressButton('Delete');

    await pressButton('Delete from Saved');

    expect(await screen.findByText('No saved results yet')).toBeOnTheScreen();
  });

  it('disables the other rows once four are selected', async () => {
    await openSavedTab('A', 'B', 'C', 'D', 'E');
    await pressButton('Select results to compare');

    await pressControl('checkbox', /^A,/);
    await pressControl('checkbox', /^B,/);
    await pressControl('checkbox', /^C,/);
    await pressControl('checkbox', /^D,/);

    expect(screen.getByRole('checkbox', { name: /^E,/ })).toBeDisabled();
  });

  it('does not claim to be empty on a device that has never synced', async () => {
    const user = await seedUserWithSavedResults(buildTitledResult('Recession'));

    await renderApp({ user, path: '/saved', isOnline: false });

    expect(await screen.findByText(/Connect to the internet to see your saved/)).toBeOnTheScreen();
  });
});

describe('the actions of a result', () => {
  async function exportPdf() {
    const { sharing } = await openResult();
    await pressButton('More actions');
    await pressButton('Export as PDF');
    await waitFor(() => expect(sharing.sharePdf).toHaveBeenCalled());
    const [html, fileName] = sharing.sharePdf.mock.calls[0];
    return { html, fileName };
  }

  it.each(['Save', 'Share'])('shows the offline toast for %s', async (name) => {
    const { app } = await openResult();
    await app.setOnline(false);

    await pressButton(name);

    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  });

  it('says what the recipient will not see before it creates a link', async () => {
    const { sharing } = await openResult();

    await pressButton('Share');

    expect(await screen.findByText('Quantities, prices or amounts')).toBeOnTheScreen();
    expect(sharing.shareLink).not.toHaveBeenCalled();
  });

  it('compares with an unsaved result', async () => {
    const { user } = await openResult();
    const otherResult = buildTitledResult('Rate cut', { BHP: '5' });
    await seedRun(getAppFirestore(), user.id, buildSucceededRun(otherResult));

    await pressButton('Compare');
    await pressControl('checkbox', /^Rate cut/);
    await pressButton('Compare 2 results');

    expect(await screen.findByLabelText('Overall, Rate cut: +5.0%')).toBeOnTheScreen();
  });

  it('exports a PDF without amounts or the portfolio’s name', async () => {
    const { html } = await exportPdf();

    expect(html).toContain('Higher rates slow construction');
    expect(html).not.toMatch(/A\$45|Long term/);
  });

  it('names the PDF after the result’s title and date', async () => {
    const { fileName } = await exportPdf();

    expect(fileName).toMatch(/^Squall - Recession - 2027-01-\d\d\.pdf$/);
  });

  it('sends a report', async () => {
    const { user } = await openResult();
    await pressButton('More actions');
    await pressButton('Report this result');

    await pressControl('radio', 'Wrong or misleading');
    await pressButton('Send report');

    await screen.findByText('Report sent. Thank you.');
    const reports = getRootCollection(getAppFirestore(), 'reports').where('userId', '==', user.id);
    expect((await reports.get()).docs.map((report) => report.get('reason'))).toEqual([
      'misleading',
    ]);
  });
});

describe('Compare', () => {
  async function openComparison(secondBaseCurrency = 'AUD') {
    const first = buildTitledResult('Recession');
    const second = buildTitledResult('Rate cut', { BHP: '5' }, secondBaseCurrency);
    const user = await seedUserWithSavedResults(first, second);
    await renderApp({ user, path: `/compare?runIds=${first.runId},${second.runId}` });
  }

  it('opens the reasoning of a cell', async () => {
    await openComparison();

    await pressButton(/^BHP on ASX, Rate cut/);

    expect(await screen.findByText(/Higher rates slow construction/)).toBeOnTheScreen();
  });

  it('labels a column with its date, horizon and differing base currency', async () => {
    await openComparison('USD');

    const name = /^Rate cut, \d+ Jan.*, 3 months, Long term, in USD$/;
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });

  it('leads to Saved when the route names no results', async () => {
    const user = await seedUserWithSavedResults();
    await renderApp({ user, path: '/compare' });

    await pressButton('Go to Saved');

    expect(screen).toHavePathname('/saved');
  });
});
