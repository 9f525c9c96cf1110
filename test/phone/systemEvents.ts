import { act, fireEvent, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter, Modal, Platform } from 'react-native';

/** Sends the event that Android sends: to the top modal if there is one, else to `BackHandler`. */
export async function pressAndroidBack() {
  const topModal = screen.UNSAFE_queryAllByType(Modal).at(-1);
  await act(async () =>
    topModal ? topModal.props.onRequestClose() : DeviceEventEmitter.emit('hardwareBackPress'),
  );
}

/** Sends the event that react-native-screens sends for an edge swipe, given the screen's props. */
async function swipeBack() {
  const topScreen = screen.root.findAll(({ type }) => type === 'RNSScreen').at(-1);
  if (topScreen.props.gestureEnabled === false) return;
  const eventName = topScreen.props.preventNativeDismiss ? 'nativeDismissCancelled' : 'dismissed';
  await act(async () => fireEvent(topScreen, eventName, { nativeEvent: { dismissCount: 1 } }));
}

export function performBackGesture() {
  return Platform.OS === 'android' ? pressAndroidBack() : swipeBack();
}

export async function showKeyboard(endCoordinates: { screenY: number; height: number }) {
  await act(async () => {
    if (Platform.OS === 'ios') DeviceEventEmitter.emit('keyboardWillShow', { endCoordinates });
    DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates });
  });
}

export async function hideKeyboard() {
  await act(async () => {
    if (Platform.OS === 'ios') DeviceEventEmitter.emit('keyboardWillHide', {});
    DeviceEventEmitter.emit('keyboardDidHide', {});
  });
}

/** Delivers both taps before the next render. */
export async function doubleTapButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}
