import { fireEvent, screen } from 'expo-router/testing-library';
import { TextInput } from 'react-native';
import { fillFields, pressButton } from '../support/interactions';
import { openScreen, portfolioPath } from './openScreen';

const VALID_HOLDING = { Ticker: 'CSL', Quantity: '10', 'Unit price': '250' };

function getFocusedLabel() {
  return TextInput.prototype.focus.mock.contexts.at(-1)?.props['aria-label'];
}

beforeEach(() => TextInput.prototype.focus.mockClear());

it.each([
  ['Ticker', 'Quantity'],
  ['Quantity', 'Unit price'],
])('the return key moves from %s to %s', async (label, expectedLabel) => {
  await openScreen(`${portfolioPath}/holding`);

  fireEvent(screen.getByLabelText(label), 'submitEditing');

  expect(getFocusedLabel()).toBe(expectedLabel);
});

it.each([
  ['Ticker', ''],
  ['Quantity', '0'],
  ['Unit price', 'abc'],
  ['Note (optional)', 'x'.repeat(201)],
])('Save holding focuses an invalid %s', async (label, text) => {
  await openScreen(`${portfolioPath}/holding`);
  await fillFields({ ...VALID_HOLDING, [label]: text });

  await pressButton('Save holding');

  expect(getFocusedLabel()).toBe(label);
});

it('Analyse focuses an empty scenario', async () => {
  await openScreen('/scenario/new');

  await pressButton('Analyse');

  expect(getFocusedLabel()).toBe('Scenario');
});
