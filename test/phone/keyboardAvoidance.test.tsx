import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { HeaderHeightContext } from 'expo-router/react-navigation';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Screen } from '@/components/ui/Screen';
import { hideKeyboard, showKeyboard } from './systemEvents';

const WINDOW_HEIGHT = 844;
const HEADER_HEIGHT = 91;
const INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const KEYBOARD = { screenY: 508, height: 336 };

function getAvoidingView() {
  return screen.UNSAFE_getByType(KeyboardAvoidingView).find(({ type }) => type === 'View');
}

/** Renders `element` in a frame that extends from `top` to the bottom of the window. */
async function renderFrame(element, top) {
  render(
    <SafeAreaInsetsContext value={INSETS}>
      <HeaderHeightContext value={top}>{element}</HeaderHeightContext>
    </SafeAreaInsetsContext>,
  );
  const layout = { x: 0, y: 0, width: 390, height: WINDOW_HEIGHT - top };
  await act(async () =>
    fireEvent(getAvoidingView(), 'layout', { nativeEvent: { layout }, persist: jest.fn() }),
  );
}

/** The content ends above both the avoiding view's padding and the bottom inset. */
function getContentBottom() {
  return (
    WINDOW_HEIGHT - StyleSheet.flatten(getAvoidingView().props.style).paddingBottom - INSETS.bottom
  );
}

afterEach(hideKeyboard);

it.each([
  ['a pushed screen', <Screen key="" kind="pushed" />, HEADER_HEIGHT],
  ['a headerless screen', <Screen key="" kind="headerless" />, 0],
  ['a sheet', <BottomSheet key="" isVisible title="Edit" />, 0],
])('ends %s at the top of the keyboard', async (_name, element, top) => {
  await renderFrame(element, top);

  await showKeyboard(KEYBOARD);

  expect(getContentBottom()).toBe(508);
});

it('ends a screen at the bottom inset once the keyboard has closed', async () => {
  await renderFrame(<Screen kind="pushed" />, HEADER_HEIGHT);
  await showKeyboard(KEYBOARD);

  await hideKeyboard();

  expect(getContentBottom()).toBe(810);
});
