import { DAY_MS, MINUTE_MS } from '@/domain/time';
import { buildHolding, buildPortfolio, TEST_TIMESTAMP } from '@/test/builders';
import {
  buildCreateEdit,
  buildDeleteHoldingEdit,
  buildDeletePortfolioEdit,
  buildRenameEdit,
  buildReorderEdit,
  buildUpsertEdit,
} from '@/test/editBuilders';
import { createMemorySyncServer } from '@/test/support/memorySyncServer';
import { flushPromises, launchDevice, launchOfflineDevice } from '@/test/support/syncDevice';

const bhp = buildHolding({ ticker: 'BHP' });
const cba = buildHolding({ ticker: 'CBA' });
const portfolio = buildPortfolio({ holdings: [bhp, cba] });
const { id } = portfolio;

beforeEach(() => jest.useFakeTimers({ now: Date.parse(TEST_TIMESTAMP) + MINUTE_MS }));
afterEach(() => jest.clearAllTimers());

/** Both devices have synced. The phone is then offline, and the tablet stays online. */
async function launchTwoDevices({ portfolios = [portfolio], clockSkewMs = 0 } = {}) {
  const server = createMemorySyncServer(portfolios);
  const phone = await launchOfflineDevice(server, { clockSkewMs });
  return { server, phone, tablet: await launchDevice(server) };
}

describe('clocks', () => {
  it('lets a later edit win over one from a device whose clock is a day ahead', async () => {
    const { server, phone, tablet } = await launchTwoDevices({ clockSkewMs: DAY_MS });
    await phone.submitEdits(buildRenameEdit(id, 'Earlier'));
    jest.advanceTimersByTime(MINUTE_MS);
    await tablet.submitEdits(buildRenameEdit(id, 'Later'));
    await phone.setNetwork('online');
    expect(server.getPortfolios()).toMatchObject([{ name: 'Later' }]);
  });

  it('lets a later edit win from a device whose clock is a day behind', async () => {
    const { server, phone, tablet } = await launchTwoDevices({ clockSkewMs: -DAY_MS });
    await tablet.submitEdits(buildRenameEdit(id, 'Earlier'));
    jest.advanceTimersByTime(MINUTE_MS);
    await phone.restart();
    await phone.submitEdits(buildRenameEdit(id, 'Later'));
    await phone.setNetwork('online');
    expect(server.getPortfolios()).toMatchObject([{ name: 'Later' }]);
  });

  it('applies an edit made after the clock was set back while offline', async () => {
    const { server, phone } = await launchTwoDevices();
    await phone.submitEdits(buildRenameEdit(id, 'Earlier'));
    phone.clock.skewMs = -DAY_MS;
    await phone.submitEdits(buildRenameEdit(id, 'Later'));
    await phone.setNetwork('online');
    expect(server.getPortfolios()).toMatchObject([{ name: 'Later' }]);
  });

  it('does not let a clock that was set forward while offline block later edits', async () => {
    const { server, phone, tablet } = await launchTwoDevices();
    phone.clock.skewMs = DAY_MS;
    await phone.submitEdits(buildRenameEdit(id, 'Earlier'));
    await phone.setNetwork('online');
    jest.advanceTimersByTime(MINUTE_MS);
    await tablet.submitEdits(buildRenameEdit(id, 'Later'));
    expect(server.getPortfolios()).toMatchObject([{ name: 'Later' }]);
  });
});

describe('merging', () => {
  it('keeps a holding deleted when an older edit of it arrives', async () => {
    const { phone, tablet } = await launchTwoDevices();
    await phone.submitEdits(buildUpsertEdit(id, { ...bhp, quantity: '20' }));
    jest.advanceTimersByTime(MINUTE_MS);
    await tablet.submitEdits(buildDeleteHoldingEdit(id, bhp));
    await phone.setNetwork('online');
    expect(phone.getState().portfolios).toMatchObject([{ holdings: [cba] }]);
  });

  it('keeps both a rename on one device and a reorder on the other', async () => {
    const { phone, tablet } = await launchTwoDevices();
    await phone.submitEdits(buildRenameEdit(id, 'Income'));
    jest.advanceTimersByTime(MINUTE_MS);
    await tablet.submitEdits(buildReorderEdit(id, cba, bhp));
    await phone.setNetwork('online');
    expect(phone.getState().portfolios).toMatchObject([{ name: 'Income', holdings: [cba, bhp] }]);
  });

  it('restores a deleted holding to its position on Undo', async () => {
    const { server, tablet } = await launchTwoDevices();
    await tablet.submitEdits(buildDeleteHoldingEdit(id, bhp));
    await tablet.submitEdits(buildUpsertEdit(id, bhp), buildReorderEdit(id, bhp, cba));
    expect(server.getPortfolios()).toMatchObject([{ holdings: [bhp, cba], deletedHoldings: [] }]);
  });
});

describe('rejections', () => {
  /** The tablet adds CSL first, so the phone's pending edit is a duplicate. */
  async function addSameTickerOnBothDevices() {
    const devices = await launchTwoDevices();
    const edit = buildUpsertEdit(id, buildHolding({ ticker: 'CSL', quantity: '7' }));
    await devices.phone.submitEdits(edit);
    await devices.tablet.submitEdits(buildUpsertEdit(id, buildHolding({ ticker: 'CSL' })));
    return { ...devices, edit };
  }

  it('shows the second addition of a ticker as rejected, with its content', async () => {
    const { phone, edit } = await addSameTickerOnBothDevices();
    await phone.setNetwork('online');
    expect(phone.getState()).toMatchObject({
      portfolios: [{ holdings: [bhp, cba, { ticker: 'CSL', quantity: '10' }] }],
      rejectedEdits: [{ edit, errorCode: 'duplicate_holding' }],
    });
  });

  it('continues with the edits behind a rejected one', async () => {
    const { server, phone } = await addSameTickerOnBothDevices();
    await phone.submitEdits(buildRenameEdit(id, 'Income'));
    await phone.setNetwork('online');
    expect(server.getPortfolios()).toMatchObject([{ name: 'Income' }]);
  });

  it('shows a rejection whose first response was lost', async () => {
    const { phone } = await addSameTickerOnBothDevices();
    await phone.setNetwork('losingResponses');
    await phone.restart('online');
    expect(phone.getState().rejectedEdits).toMatchObject([{ errorCode: 'duplicate_holding' }]);
  });

  it('keeps a rejected edit across a restart', async () => {
    const { phone, edit } = await addSameTickerOnBothDevices();
    await phone.setNetwork('online');
    await phone.restart('offline');
    expect(phone.getState()).toMatchObject({ pendingEntries: [], rejectedEdits: [{ edit }] });
  });

  it('does not restore a dismissed edit after a restart', async () => {
    const { phone } = await addSameTickerOnBothDevices();
    await phone.setNetwork('online');
    phone.getState().dismissRejectedEdit(phone.getState().rejectedEdits[0]!.id);
    await flushPromises();
    await phone.restart();
    expect(phone.getState().rejectedEdits).toEqual([]);
  });

  it('names the deleted portfolio of an old edit that it rejects', async () => {
    const { phone, tablet } = await launchTwoDevices();
    await phone.submitEdits(buildUpsertEdit(id, { ...bhp, quantity: '20' }));
    await tablet.submitEdits(buildDeletePortfolioEdit(id));
    await phone.setNetwork('online');
    expect(phone.getState()).toMatchObject({
      portfolios: [],
      rejectedEdits: [{ errorCode: 'portfolio_deleted', portfolioName: 'Long term' }],
    });
  });

  it('gives the holdings of a rejected portfolio the same reason', async () => {
    const { phone, tablet } = await launchTwoDevices({ portfolios: [] });
    await phone.submitEdits(buildCreateEdit(id), buildUpsertEdit(id, bhp));
    await tablet.submitEdits(buildCreateEdit());
    await phone.setNetwork('online');
    expect(phone.getState().rejectedEdits).toMatchObject([
      { edit: { kind: 'createPortfolio' }, errorCode: 'portfolio_limit' },
      { edit: { holdings: [bhp] }, errorCode: 'portfolio_limit' },
    ]);
  });
});
