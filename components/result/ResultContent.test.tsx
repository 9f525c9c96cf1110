import { act, fireEvent, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { TickerTile } from '@/components/ui/TickerTile';
import type { ResultView } from '@/domain/result/resultView';
import { createSharedResult } from '@/domain/result/sharedResult';
import { LocaleContext } from '@/hooks/useLocale';
import { buildAssumptions, buildFxRates } from '@/test/builders';
import { buildResultFromPositions, buildResultView } from '@/test/resultViews';
import { ResultContent } from './ResultContent';

// Each row renders one tile, so the tile's calls count the renders of rows.
jest.mock('@/components/ui/TickerTile', () => ({ TickerTile: jest.fn(() => null) }));

// A virtualised list renders on a timer, which would otherwise fire outside `act`.
jest.useFakeTimers();

const POSITIONS = [
  { ticker: 'BHP', unitPrice: '100', pctChange: '5' },
  { ticker: 'CBA', unitPrice: '300', pctChange: '-10', assetName: 'Commonwealth Bank' },
];

const FIFTY_POSITIONS = Array.from({ length: 50 }, (_, index) => ({
  ticker: `T${index + 1}`,
  unitPrice: String(index + 1),
}));

async function renderContent(view: ResultView, onOpenUrl = jest.fn()) {
  render(
    <LocaleContext value="en-AU">
      <ResultContent view={view} onOpenUrl={onOpenUrl} />
    </LocaleContext>,
  );
  // Icons update their state once the font has loaded.
  await act(async () => {});
}

function getHoldingRows() {
  return screen.getAllByRole('button', { name: /\d+ confidence/ });
}

/** Jest performs no layout, and a virtualised list renders no further rows until it has a size. */
function layOutList() {
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 390, height: 700 } } });
  fireEvent(screen.root, 'contentSizeChange', 390, 2000);
}

async function pressButton(name: string | RegExp) {
  await userEvent.press(screen.getByRole('button', { name }));
}

describe('the chart', () => {
  it('has a text equivalent', async () => {
    await renderContent(buildResultView(POSITIONS));

    expect(screen.getByRole('img')).toHaveAccessibleName(
      'Effect on portfolio: CBA −A$30.00; BHP +A$5.00',
    );
  });

  it('switches to the change by holding', async () => {
    await renderContent(buildResultView(POSITIONS));

    await userEvent.press(screen.getByRole('radio', { name: 'Change by holding' }));

    expect(screen.getByRole('img')).toHaveAccessibleName(
      'Change by holding: CBA −10.0%; BHP +5.0%',
    );
  });

  it('starts with the eight largest of 50 effects', async () => {
    await renderContent(buildResultView(FIFTY_POSITIONS));

    expect(screen.getByRole('img')).toHaveAccessibleName(/: T50 −A\$5\.00;.*T43 −A\$4\.30$/);
  });

  it('shows the remaining effects on request', async () => {
    await renderContent(buildResultView(FIFTY_POSITIONS));

    await pressButton('Show all 50 bars');

    expect(screen.getByRole('img')).toHaveAccessibleName(/T1 −A\$0\.10$/);
  });
});

describe('the holdings', () => {
  it('gives each one’s weight, change and confidence', async () => {
    await renderContent(buildResultView(POSITIONS));

    expect(getHoldingRows()[0]).toHaveTextContent(
      /^CBA75\.0%.*−10\.0%ASX · Commonwealth Bank60 confidence/,
    );
  });

  it.each([
    ['75.0%', '75.0% of the portfolio'],
    ['−10.0%', 'down −10.0%'],
  ])('reads %s as “%s”', async (text, label) => {
    await renderContent(buildResultView(POSITIONS));

    expect(screen.getByLabelText(label)).toHaveTextContent(text, { exact: false });
  });

  it('sorts in the chosen order', async () => {
    await renderContent(buildResultView(POSITIONS));

    await pressButton(/^Sort holdings/);
    await userEvent.press(await screen.findByRole('radio', { name: 'Best first' }));

    await waitFor(() => expect(getHoldingRows()[0]).toHaveTextContent(/^BHP/));
  });

  it('lists more than the first ten on request', async () => {
    await renderContent(buildResultView(FIFTY_POSITIONS));

    await pressButton('Show all 50 holdings');
    layOutList();

    expect(await screen.findByRole('button', { name: 'T40' })).toBeOnTheScreen();
  });

  it.each([
    'Higher rates slow construction, which lowers demand for iron ore.',
    'Most of its profit comes from iron ore and copper.',
    'China announces a large building programme.',
    'During the 2022 rate shock',
  ])('expands to show “%s”', async (text) => {
    await renderContent(buildResultView(POSITIONS));

    await pressButton('BHP');

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('re-renders one row when a holding is expanded', async () => {
    await renderContent(buildResultView(FIFTY_POSITIONS));
    jest.mocked(TickerTile).mockClear();

    await pressButton('T48');

    expect(jest.mocked(TickerTile).mock.calls.map(([{ ticker }]) => ticker)).toEqual(['T48']);
  });

  it('expands only one of two holdings that have the same ticker', async () => {
    await renderContent(
      buildResultView([{ ticker: 'SOL' }, { ticker: 'SOL', exchange: 'Crypto' }]),
    );

    await pressButton(/^Crypto · /);

    expect(screen.getByRole('button', { name: /^ASX · / })).toBeCollapsed();
  });

  it('marks a projection that is opposite to history', async () => {
    await renderContent(buildResultView(POSITIONS));

    expect(screen.getByRole('button', { name: /Opposite to history/ })).toHaveTextContent(/^BHP/);
  });

  it('marks an unrecognised holding and states its share', async () => {
    await renderContent(buildResultView([{}, { ticker: 'XYZ', assetName: null }]));

    expect(screen.getByRole('button', { name: 'Not recognised' })).toHaveTextContent(/^XYZ/);
    expect(screen.getByText(/didn’t recognise 50\.0% of this portfolio/)).toBeOnTheScreen();
  });
});

it('says when no episode is similar', async () => {
  await renderContent(
    buildResultView(POSITIONS, { assumptions: buildAssumptions({ episodeIds: [] }) }),
  );

  expect(
    screen.getByText('The AI found no past episode similar to this scenario.'),
  ).toBeOnTheScreen();
});

it('links to the FX feed', async () => {
  const onOpenUrl = jest.fn();
  const attribution = { text: 'Rates by Example', url: 'https://example.com' };
  await renderContent(
    buildResultView(POSITIONS, { fxSnapshot: buildFxRates({ attribution }) }),
    onOpenUrl,
  );

  await userEvent.press(screen.getByRole('link', { name: 'Rates by Example' }));

  expect(onOpenUrl).toHaveBeenCalledWith('https://example.com');
});

describe('a shared result', () => {
  it('shows percentages and no amount', async () => {
    await renderContent(createSharedResult(buildResultFromPositions(POSITIONS)));

    expect(screen.getByText('over 3 months, in AUD')).toBeOnTheScreen();
    expect(screen.queryByText(/A\$/)).toBeNull();
  });

  it('leads to no other screen', async () => {
    await renderContent(createSharedResult(buildResultFromPositions(POSITIONS)));

    expect(screen.queryByRole('button', { name: /All 17|different mix|rate shock/ })).toBeNull();
  });
});
