import { fireEvent, render, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { usePriceDrafts } from '@/hooks/portfolio/usePriceDrafts';
import { buildHoldings } from '@/test/builders';
import { PriceList } from './PriceList';

const holdings = buildHoldings(3);

function PriceForm() {
  const { getDraft, setDraft } = usePriceDrafts();
  return (
    <PriceList
      holdings={holdings}
      now={new Date()}
      isSubmitted={false}
      getDraft={getDraft}
      onChangeDraft={setDraft}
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
