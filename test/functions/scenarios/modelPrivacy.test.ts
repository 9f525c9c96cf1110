import { createChatScenarioModel } from '@/functions/src/scenarios/model/chatScenarioModel';
import { buildHolding, buildPortfolio } from '../../builders';
import { startChatEndpoint } from '../../support/chatEndpoint';
import { createRunFixture } from './fixture';

describe('the HTTP requests of a run', () => {
  let endpoint: Awaited<ReturnType<typeof startChatEndpoint>>;

  beforeAll(async () => {
    endpoint = await startChatEndpoint();
    const holdings = [
      buildHolding({ quantity: '73191', unitPrice: '46.8213', note: 'Inheritance' }),
      buildHolding({
        ticker: 'TSCO',
        exchange: 'LSE',
        quantity: '100000',
        unitPrice: '365.2',
        currency: 'GBX',
      }),
    ];
    const { startRun } = await createRunFixture({
      portfolio: buildPortfolio({ name: 'Retirement nest egg', holdings }),
      user: { email: 'private.investor@example.com' },
      dependencies: { scenarioModel: createChatScenarioModel(endpoint.settings) },
    });
    await startRun();
  });

  afterAll(() => endpoint.close());

  it.each([
    ['a quantity', '73191'],
    ['a price', '46.8213'],
    ['an amount', '3426897'],
    ['a note', 'Inheritance'],
    ['the portfolio name', 'nest egg'],
    ['the email address', 'private.investor'],
  ])('do not contain %s', (_name, privateText) => {
    expect(endpoint.requests).toHaveLength(2);
    expect(JSON.stringify(endpoint.requests)).not.toContain(privateText);
  });

  it('contain exactly the permitted data, with GBX as GBP and rounded weights', () => {
    expect(endpoint.requests[0]?.input).toEqual({
      date: '2027-01-10',
      baseCurrency: 'AUD',
      exchangeRates: [
        { currency: 'USD', currentRate: 1.5 },
        { currency: 'GBP', currentRate: 2 },
      ],
      scenario: expect.stringContaining('Central banks raise rates'),
      holdings: [
        { ticker: 'BHP', exchange: 'ASX', assetType: 'stock', currency: 'AUD', weightPct: 82.4 },
        { ticker: 'TSCO', exchange: 'LSE', assetType: 'stock', currency: 'GBP', weightPct: 17.6 },
      ],
    });
  });
});
