import { act, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import Toast from 'react-native-toast-message';
import { ToastHost } from './ToastHost';

it.each([
  ['keyboardDidShow', 'top'],
  ['keyboardDidHide', 'bottom'],
])('after %s, shows toasts at the %s', (eventName, expectedPosition) => {
  render(<ToastHost />);

  act(() => DeviceEventEmitter.emit(eventName, { endCoordinates: { height: 300 } }));

  expect(screen.UNSAFE_getByType(Toast).props.position).toBe(expectedPosition);
});
