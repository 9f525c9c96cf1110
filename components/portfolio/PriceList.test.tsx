import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { FlatList, TextInput } from 'react-native';
import { usePriceDrafts } from '@/hooks/portfolio/usePriceDrafts';
import { buildHoldings } from '@/test/builders';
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

it('moves to the next price on the return key', () => {
  render(<PriceForm />);

  fireEvent(getInputs()[0], 'submitEditing');

  const focusedInput = TextInput.prototype.focus.mock.contexts.at(-1);
  expect(focusedInput.props['aria-label']).toBe('Price of T2 on ASX in AUD');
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
