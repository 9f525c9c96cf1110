import { renderResultDocument } from '@/domain/html/resultDocument';
import { createSharedResult } from '@/domain/result/sharedResult';
import { buildHolding, buildPortfolio, buildProjection, buildResult } from '../builders';
import { createAppServer, runPreset, seedSamplePortfolio } from '../sampleData';
import { findSeriousViolations } from '../support/accessibility';
import { openPage, openPublicPage } from '../support/browser';
import { seedUser } from '../support/emulators';

const server = createAppServer();

async function shareSampleResult() {
  const user = await seedUser();
  const runId = await runPreset(user.id, await seedSamplePortfolio(user.id), 'rateSpike');
  const { link } = await server.call(user.id, 'createShare', { runId });
  return { user, token: link.token };
}

it('acceptance 9: a signed-out browser reads a shared result until it is revoked', async () => {
  const { user, token } = await shareSampleResult();

  const { page } = await openPublicPage(`/s/${token}`);
  const sharedText = await page.locator('body').textContent();
  await server.call(user.id, 'revokeShare', { token });
  await page.reload();

  expect(sharedText).toContain('NVDA');
  expect(sharedText).not.toMatch(/@|A\$|Long term|\b320\b/);
  expect(await page.getByRole('heading').textContent()).toBe('This result is no longer shared.');
});

describe('the share page', () => {
  let sharePath: string;

  beforeAll(async () => {
    sharePath = `/s/${(await shareSampleResult()).token}`;
  });

  it('expands the reasoning without JavaScript', async () => {
    const { page } = await openPublicPage(sharePath);

    await page.locator('summary', { hasText: 'NVDA' }).click();

    expect(await page.getByRole('heading', { name: 'Thesis breaks if' }).count()).toBe(1);
  });

  it('forbids caching, indexing and scripts', async () => {
    const { response } = await openPublicPage(sharePath);

    expect(response.headers()).toMatchObject({
      'cache-control': 'private, no-store',
      'x-robots-tag': 'noindex',
      'content-encoding': 'gzip',
      'content-security-policy': expect.stringMatching(/^default-src 'none'; style-src 'sha256-/),
    });
  });

  it('applies its stylesheet under the Content-Security-Policy', async () => {
    const { page } = await openPublicPage(sharePath);

    const background = await page.evaluate('getComputedStyle(document.body).backgroundColor');

    expect(background).toBe('rgb(0, 0, 0)');
  });

  it('makes no further request', async () => {
    const { page } = await openPublicPage(sharePath);

    expect(await page.evaluate('performance.getEntriesByType("resource").length')).toBe(0);
  });

  it('has "Get the app" as its only link, which leads to the stores', async () => {
    const { page } = await openPublicPage(sharePath);

    await page.getByRole('link').click();

    expect(await page.getByRole('link').allInnerTexts()).toEqual([
      'Get it for iPhone',
      'Get it for Android',
    ]);
  });

  it('has no serious accessibility violation', async () => {
    const { page } = await openPublicPage(sharePath);
    await page.locator('summary', { hasText: 'NVDA' }).click();

    expect(await findSeriousViolations(page)).toEqual([]);
  });
});

it.each(['/terms', '/privacy', '/delete-account'])(
  '%s has no serious accessibility violation',
  async (path) => {
    const { page } = await openPublicPage(path);

    expect(await findSeriousViolations(page)).toEqual([]);
  },
);

it('the PDF document shows markup in the scenario, the exchange and the reasoning as text', async () => {
  const exchange = '<u>Exchange</u>';
  const result = buildResult({
    prompt: '<b>Scenario</b>',
    portfolio: buildPortfolio({ holdings: [buildHolding({ exchange })] }),
    projections: [buildProjection({ exchange, why: '<i>Reason</i>' })],
  });
  const page = await openPage();
  await page.setContent(renderResultDocument(createSharedResult(result), { locale: 'en-AU' }));

  await page.emulateMedia({ media: 'print' });
  const text = await page.locator('body').innerText();

  expect(text).toMatch(/<b>Scenario<\/b>.*<u>Exchange<\/u>.*<i>Reason<\/i>/s);
});
