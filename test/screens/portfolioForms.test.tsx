import { router } from 'expo-router';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { FlatList, ScrollView, TextInput } from 'react-native';
import { buildPortfolio } from '../builders';
import { fillFields, pressButton } from '../support/interactions';
import { renderPortfolioApp } from '../support/portfolioApp';

const portfolio = buildPortfolio();
const detailPath = `/portfolio/${portfolio.id}`;

const FORMS = [
  { name: 'New portfolio', path: '/portfolio/new', label: 'Name' },
  { name: 'Edit portfolio', path: `${detailPath}/settings`, label: 'Name' },
  { name: 'Holding editor', path: `${detailPath}/holding`, label: 'Ticker' },
  { name: 'Update prices', path: `${detailPath}/prices`, label: 'Price of BHP on ASX in AUD' },
  { name: 'Import', path: `${detailPath}/import`, label: 'Or paste rows' },
];

/** Stacks the form above the portfolio list and the holding list. */
async function openForm(path) {
  const app = await renderPortfolioApp({ portfolios: [portfolio], path: detailPath, plan: 'pro' });
  await screen.findByRole('button', { name: 'BHP' });
  await act(async () => router.navigate(path));
  return app;
}

/** A list that renders again receives a new props object. */
function captureListProps() {
  return screen.UNSAFE_getAllByType(FlatList).map(({ props }) => props);
}

function countRenderedLists(previousProps) {
  return captureListProps().filter((props) => !previousProps.includes(props)).length;
}

async function doubleTapButton(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

describe.each(FORMS)('$name', ({ path, label }) => {
  it('asks before Back discards typed text', async () => {
    await openForm(path);
    await fillFields({ [label]: '5' });

    await act(async () => router.back());

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  it('renders no list while the user types', async () => {
    await openForm(path);
    await fillFields({ [label]: '5' });
    const previousProps = captureListProps();

    fireEvent.changeText(screen.getByLabelText(label), '51');

    expect(countRenderedLists(previousProps)).toBe(0);
  });
});

it('renders no list while the user corrects an imported row', async () => {
  await openForm(`${detailPath}/import`);
  await fillFields({ 'Or paste rows': 'CBA.AX 2 158' });
  await pressButton('Preview rows');
  await pressButton(/^CBA/);
  const previousProps = captureListProps();

  fireEvent.changeText(screen.getByLabelText('Quantity'), '3');

  expect(countRenderedLists(previousProps)).toBe(0);
});

describe('Holding editor', () => {
  it.each([
    ['Ticker', 'Quantity'],
    ['Quantity', 'Unit price'],
  ])('moves from %s to %s on the return key', async (label, expectedLabel) => {
    await openForm(`${detailPath}/holding`);

    fireEvent(screen.getByLabelText(label), 'submitEditing');

    const focusedInput = TextInput.prototype.focus.mock.contexts.at(-1);
    expect(focusedInput.props['aria-label']).toBe(expectedLabel);
  });

  it('scrolls to a note that prevents the save', async () => {
    await openForm(`${detailPath}/holding`);
    await fillFields({ 'Note (optional)': 'x'.repeat(201) });
    jest.mocked(ScrollView.prototype.scrollToEnd).mockClear();

    await pressButton('Save holding');

    expect(ScrollView.prototype.scrollToEnd).toHaveBeenCalledTimes(1);
  });
});

describe('a double tap', () => {
  it('opens a form once', async () => {
    await openForm(detailPath);
    await doubleTapButton('Add holding');

    await act(async () => router.back());

    expect(screen).toHavePathname(detailPath);
  });

  it('creates one portfolio', async () => {
    await openForm('/portfolio/new');
    await fillFields({ Name: 'Growth' });

    await doubleTapButton('Create portfolio');
    await screen.findByText(/^Add your stocks/);
    await act(async () => router.dismissTo('/'));

    expect(await screen.findAllByText('Growth')).toHaveLength(1);
  });

  it.each([
    ['Edit portfolio', `${detailPath}/settings`, 'Save changes'],
    [
      'Holding editor',
      `${detailPath}/holding?holdingId=${portfolio.holdings[0].id}`,
      'Save holding',
    ],
  ])('leaves an unchanged %s once', async (_name, path, buttonName) => {
    await openForm(path);

    await doubleTapButton(buttonName);

    await waitFor(() => expect(screen).toHavePathname(detailPath));
  });
});
