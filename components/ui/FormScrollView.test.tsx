import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, TextInput } from 'react-native';
import { FormScrollView } from './FormScrollView';

const scrollTo = jest.mocked(ScrollView.prototype.scrollTo);

function renderForm({ inputTop = 400, inputHeight = 50 } = {}) {
  jest.mocked(ScrollView.prototype.getNativeScrollRef).mockReturnValue({});
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_container, onSuccess) => onSuccess(0, inputTop, 300, inputHeight),
  });
  render(<FormScrollView aria-label="Form" />);
}

function resizeViewport(height) {
  fireEvent(screen.getByLabelText('Form'), 'layout', { nativeEvent: { layout: { height } } });
}

function emitKeyboardEvent(name) {
  act(() => DeviceEventEmitter.emit(name, { endCoordinates: { height: 300 } }));
}

afterEach(() => {
  emitKeyboardEvent('keyboardDidHide');
  scrollTo.mockClear();
});

it('reveals the input when the keyboard shows after the viewport has shrunk', () => {
  renderForm();
  resizeViewport(200);

  emitKeyboardEvent('keyboardDidShow');

  expect(scrollTo).toHaveBeenLastCalledWith({ y: 282 });
});

it('reveals the input when the viewport shrinks after the keyboard has shown', () => {
  renderForm();
  resizeViewport(600);
  emitKeyboardEvent('keyboardDidShow');

  resizeViewport(200);

  expect(scrollTo.mock.calls).toEqual([[{ y: 282 }]]);
});

it('does not scroll while the input is visible', () => {
  renderForm();
  resizeViewport(200);
  fireEvent.scroll(screen.getByLabelText('Form'), { nativeEvent: { contentOffset: { y: 350 } } });

  emitKeyboardEvent('keyboardDidShow');

  expect(scrollTo).not.toHaveBeenCalled();
});

it('shows the top of an input that is taller than the viewport', () => {
  renderForm({ inputHeight: 500 });
  resizeViewport(200);

  emitKeyboardEvent('keyboardDidShow');

  expect(scrollTo).toHaveBeenLastCalledWith({ y: 400 });
});
