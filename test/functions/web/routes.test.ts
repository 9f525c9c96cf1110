import { getWebResponse } from '@/functions/src/web/routes';
import { buildHolding, buildPortfolio, buildResult, buildSucceededRun } from '../../builders';
import { seedRun } from '../../seed';
import { createTestServer } from '../harness';

const server = createTestServer();

function getResponse(path) {
  return getWebResponse(path, server.dependencies);
}

async function shareResult(result = buildResult()) {
  const user = await server.seedUser({ email: 'private-address@example.com' });
  await seedRun(server.firestore, user.id, buildSucceededRun(result));
  const { link } = await server.call(user.id, 'createShare', { runId: result.runId });
  return { user, token: link.token };
}

describe('the share page', () => {
  it('shows the shared result', async () => {
    const { token } = await shareResult();

    expect(await getResponse(`/s/${token}`)).toMatchObject({
      status: 200,
      body: expect.stringContaining('BHP Group'),
    });
  });

  it('holds no address, portfolio name, quantity, price or amount', async () => {
    const holdings = [buildHolding({ quantity: '7319', unitPrice: '86.47' })];
    const portfolio = buildPortfolio({ name: 'Inheritance', holdings });
    const { token } = await shareResult(buildResult({ portfolio }));

    const { body } = await getResponse(`/s/${token}`);

    expect(body).not.toMatch(/private-address|Inheritance|7,?319|86\.47|A\$/);
  });

  it('says that a revoked result is no longer shared', async () => {
    const { user, token } = await shareResult();
    await server.call(user.id, 'revokeShare', { token });

    expect(await getResponse(`/s/${token}`)).toMatchObject({
      status: 410,
      body: expect.stringContaining('This result is no longer shared.'),
    });
  });

  it.each(['A'.repeat(22), 'short', '', '__x__'])('does not find the token "%s"', async (token) => {
    expect(await getResponse(`/s/${token}`)).toMatchObject({
      status: 404,
      body: expect.stringContaining('We couldn’t find this result.'),
    });
  });
});

describe('the other pages', () => {
  it.each([
    ['/terms', 200, 'not financial, investment, tax or legal advice'],
    ['/privacy', 200, 'The AI provider, the development model,'],
    ['/delete-account', 200, 'mailto:support@example.com'],
    ['/app', 200, 'details?id=app.squall'],
    ['/missing', 404, 'Page not found'],
  ])('%s responds with %i', async (path, status, expectedText) => {
    expect(await getResponse(path)).toMatchObject({
      status,
      body: expect.stringContaining(expectedText),
    });
  });

  it('associates share links with the iOS app', async () => {
    const { body } = await getResponse('/.well-known/apple-app-site-association');

    expect(JSON.parse(body).applinks.details).toEqual([
      { appIDs: ['DEVTEAM000.app.squall'], components: [{ '/': '/s/*' }] },
    ]);
  });

  it('associates share links with the Android app', async () => {
    const { body } = await getResponse('/.well-known/assetlinks.json');

    expect(JSON.parse(body)).toMatchObject([
      { target: { package_name: 'app.squall', sha256_cert_fingerprints: ['00:00'] } },
    ]);
  });
});
