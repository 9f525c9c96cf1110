import { Picker } from '@react-native-picker/picker';
import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { CurrencyField } from './CurrencyField';
import { ExchangeField } from './ExchangeField';

const chooseExchange = Platform.select({
  async ios(exchange) {
    await userEvent.press(screen.getByRole('button', { name: 'Exchange, ASX' }));
    fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', exchange);
    await userEvent.press(screen.getByRole('button', { name: 'Done' }));
  },
  android: async (exchange) => fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', exchange),
});

it('reports the exchange chosen in the native picker', async () => {
  const onChange = jest.fn();
  render(<ExchangeField value="ASX" onChange={onChange} />);

  await chooseExchange('LSE');

  expect(onChange.mock.calls).toEqual([['LSE']]);
});

it('reports the currency found by its name', async () => {
  const onChange = jest.fn();
  render(
    <CurrencyField label="Currency" value="AUD" currencies={['AUD', 'JPY']} onChange={onChange} />,
  );
  await userEvent.press(screen.getByRole('button', { name: /^Currency/ }));

  await userEvent.type(screen.getByLabelText('Search currencies'), 'yen');
  await userEvent.press(screen.getByRole('radio'));

  expect(onChange.mock.calls).toEqual([['JPY']]);
});
