import { fireEvent, render, screen } from '@testing-library/react-native';

import { Button } from './Button';

function pressButton(props) {
  const onPress = jest.fn();
  render(<Button label="Save" onPress={onPress} {...props} />);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  return onPress;
}

describe('Button', () => {
  it('calls onPress without arguments', () => {
    expect(pressButton({}).mock.calls).toEqual([[]]);
  });

  it.each(['isDisabled', 'isLoading'])('ignores a press when %s is set', (prop) => {
    expect(pressButton({ [prop]: true })).not.toHaveBeenCalled();
  });

  it('accepts a press when it is unavailable', () => {
    expect(pressButton({ isUnavailable: true })).toHaveBeenCalledTimes(1);
  });

  it('reports the busy state while loading', () => {
    render(<Button label="Save" onPress={jest.fn()} isLoading />);

    expect(screen.getByRole('button', { name: 'Save' })).toBeBusy();
  });
});
