import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { DeviceEventEmitter, ScrollView, View } from 'react-native';
import { FormScrollView } from './FormScrollView';
import { TextField } from './TextField';

const scrollTo = jest.mocked(ScrollView.prototype.scrollTo);
const fieldRef = createRef();

function renderForm({ fieldHeight = 80, viewportHeight = 600 } = {}) {
  jest.mocked(ScrollView.prototype.getInnerViewRef).mockReturnValue({});
  jest
    .mocked(View.prototype.measureLayout)
    .mockImplementation((_content, onSuccess) => onSuccess(0, 400, 300, fieldHeight));
  render(
    <FormScrollView aria-label="Form">
      <TextField ref={fieldRef} label="Name" value="" />
    </FormScrollView>,
  );
  resizeViewport(viewportHeight);
}

function resizeViewport(height) {
  fireEvent(screen.getByLabelText('Form'), 'layout', { nativeEvent: { layout: { height } } });
}

function fireFieldEvent(eventName) {
  fireEvent(screen.getByLabelText('Name'), eventName);
}

function getScrollOffsets() {
  return scrollTo.mock.calls.map(([{ y }]) => y);
}

afterEach(() => scrollTo.mockClear());

it('reveals a field that gains focus after the viewport has shrunk', () => {
  renderForm({ viewportHeight: 200 });

  fireFieldEvent('focus');

  // 400 + 80 + 8 − 200
  expect(getScrollOffsets()).toEqual([288]);
});

it('reveals the focused field when the viewport shrinks', () => {
  renderForm();
  fireFieldEvent('focus');

  resizeViewport(200);

  expect(getScrollOffsets()).toEqual([288]);
});

it('scrolls again once the keyboard has shown, if the first scroll had no effect', () => {
  renderForm();
  fireFieldEvent('focus');
  resizeViewport(200);

  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 400 } }));

  expect(getScrollOffsets()).toEqual([288, 288]);
});

it('does not scroll while the field is visible', () => {
  renderForm({ viewportHeight: 200 });
  fireEvent.scroll(screen.getByLabelText('Form'), { nativeEvent: { contentOffset: { y: 350 } } });

  fireFieldEvent('focus');

  expect(getScrollOffsets()).toEqual([]);
});

it('reveals a focused field again when a failed submit focuses it', () => {
  renderForm();
  fireFieldEvent('focus');
  fireEvent.scroll(screen.getByLabelText('Form'), { nativeEvent: { contentOffset: { y: 900 } } });

  act(() => fieldRef.current.focus());

  expect(getScrollOffsets()).toEqual([0]);
});

it('does not scroll to a field that has lost focus', () => {
  renderForm();
  fireFieldEvent('focus');
  fireFieldEvent('blur');

  resizeViewport(200);

  expect(getScrollOffsets()).toEqual([]);
});

it('shows the top of a field that is taller than the viewport', () => {
  renderForm({ fieldHeight: 500, viewportHeight: 200 });

  fireFieldEvent('focus');

  expect(getScrollOffsets()).toEqual([400]);
});
