import { fireEvent, screen } from 'expo-router/testing-library';
import { FlatList } from 'react-native';
import { fillFields, pressButton } from '../support/interactions';
import { FORMS, openScreen, portfolioPath } from './openScreen';

/** A list that renders again receives a new props object. */
function captureListProps() {
  return screen.UNSAFE_getAllByType(FlatList).map(({ props }) => props);
}

function countRenderedLists(previousProps) {
  return captureListProps().filter((props) => !previousProps.includes(props)).length;
}

it.each(FORMS)('renders no list while the user types in $name', async ({ path, label }) => {
  await openScreen(path);
  await fillFields({ [label]: '5' });
  const previousProps = captureListProps();

  fireEvent.changeText(screen.getByLabelText(label), '51');

  expect(countRenderedLists(previousProps)).toBe(0);
});

it('renders no list while the user corrects an imported row', async () => {
  await openScreen(`${portfolioPath}/import`);
  await fillFields({ 'Or paste rows': 'CBA.AX 2 158' });
  await pressButton('Preview rows');
  await pressButton(/^CBA/);
  const previousProps = captureListProps();

  fireEvent.changeText(screen.getByLabelText('Quantity'), '3');

  expect(countRenderedLists(previousProps)).toBe(0);
});
