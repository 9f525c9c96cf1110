import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { FlatList, ScrollView, TextInput } from 'react-native';
import { usePriceDrafts } from '@/hooks/portfolio/usePriceDrafts';
import { buildHoldings } from '@/test/builders';
import { scrollList } from '@/test/support/listLayout';
import { PriceList } from './PriceList';

const holdings = buildHoldings(3);

function PriceForm(overrides) {
  const { getDraft, setDraft } = usePriceDrafts();
  return (
    <PriceList
      holdings={holdings}
      now={new Date()}
      isSubmitted={false}
      getDraft={getDraft}
      onChangeDraft={setDraft}
      {...overrides}
    />
  );
}

function getInputs() {
  return screen.getAllByLabelText(/^Price of/);
}

function listFocusedLabels() {
  return TextInput.prototype.focus.mock.contexts.map(({ props }) => props['aria-label']);
}

beforeEach(() => {
  jest.useFakeTimers();
  TextInput.prototype.focus.mockClear();
});

it('moves to the next price on the return key', () => {
  render(<PriceForm />);

  fireEvent(getInputs()[0], 'submitEditing');

  expect(listFocusedLabels()).toEqual(['Price of T2 on ASX in AUD']);
});

it('scrolls to a row that is not mounted', () => {
  const ref = createRef();
  const scrollToIndex = jest.spyOn(FlatList.prototype, 'scrollToIndex');
  render(<PriceForm ref={ref} holdings={buildHoldings(50)} />);

  ref.current.focusRow(40);

  expect(scrollToIndex).toHaveBeenLastCalledWith({ index: 40, viewPosition: 0.5 });
});

it('renders only the row that is typed in', () => {
  render(<PriceForm />);
  const previousProps = getInputs().map(({ props }) => props);

  fireEvent.changeText(getInputs()[1], '50');

  const hasRendered = getInputs().map(({ props }, index) => props !== previousProps[index]);
  expect(hasRendered).toEqual([false, true, false]);
});

it('shows the change from the stored price', () => {
  render(<PriceForm />);

  fireEvent.changeText(getInputs()[0], '49.5');

  expect(screen.getByText('+10.0% from 45.00')).toBeOnTheScreen();
});

describe('50 holdings', () => {
  function renderLongList() {
    const ref = createRef();
    render(<PriceForm ref={ref} holdings={buildHoldings(50)} />);
    return ref.current;
  }

  it('mounts two screens of rows at first', async () => {
    renderLongList();

    await scrollList(0);

    expect(getInputs()).toHaveLength(20);
  });

  it('moves to a price that mounts after the return key', async () => {
    renderLongList();

    fireEvent(getInputs().at(-1), 'submitEditing');
    await scrollList(5);

    expect(listFocusedLabels()).toEqual(['Price of T11 on ASX in AUD']);
  });

  it('focuses a distant row once, although it mounts twice', async () => {
    renderLongList().focusRow(40);

    await scrollList(35);
    await scrollList(0);
    await scrollList(35);

    expect(listFocusedLabels()).toEqual(['Price of T41 on ASX in AUD']);
  });

  it('focuses no row after the user interrupts the scroll', async () => {
    renderLongList().focusRow(40);

    fireEvent(screen.UNSAFE_getByType(ScrollView), 'scrollBeginDrag', {});
    await scrollList(35);

    expect(listFocusedLabels()).toEqual([]);
  });

  it('restores typed text when its row mounts again', async () => {
    renderLongList();
    await scrollList(10);
    fireEvent.changeText(screen.getByLabelText(/^Price of T15 /), '50');

    await scrollList(40);
    await scrollList(10);

    expect(screen.getByLabelText(/^Price of T15 /)).toHaveDisplayValue('50');
  });
});
