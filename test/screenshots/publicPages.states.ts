import {
  buildSampleHoldings,
  createAppServer,
  runPreset,
  seedSamplePortfolio,
} from '../sampleData';
import { openPublicPage, saveScreenshot } from '../support/browser';
import { seedUser } from '../support/emulators';
import { captureWebPage } from './capture';

const server = createAppServer();

async function shareSampleResult(holdingCount: number) {
  const user = await seedUser();
  const holdings = buildSampleHoldings(holdingCount);
  const runId = await runPreset(
    user.id,
    await seedSamplePortfolio(user.id, { holdings }),
    'rateSpike',
  );
  const { link } = await server.call(user.id, 'createShare', { runId });
  return { user, token: link.token };
}

it.each([1, 6, 50])('share page with %i holdings', async (holdingCount) => {
  const { token } = await shareSampleResult(holdingCount);
  const { page } = await openPublicPage(`/s/${token}`, { width: 1200, height: 900 });

  await saveScreenshot(page, `desktop/web-share-${holdingCount}`);
  await captureWebPage(page, `web-share-${holdingCount}`);
});

it('revoked link', async () => {
  const { user, token } = await shareSampleResult(1);
  await server.call(user.id, 'revokeShare', { token });
  const { page } = await openPublicPage(`/s/${token}`);

  await captureWebPage(page, 'web-revoked');
});

it.each([
  ['/s/unknown', 'web-unknown-link'],
  ['/app', 'web-app'],
  ['/terms', 'web-terms'],
  ['/privacy', 'web-privacy'],
  ['/delete-account', 'web-delete-account'],
])('%s', async (path, name) => {
  const { page } = await openPublicPage(path);

  await captureWebPage(page, name);
});
