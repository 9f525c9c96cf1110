import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { ConfirmDialog } from './ConfirmDialog';

function DeleteDialog({ onDelete }) {
  const [name, setName] = useState('Long term');
  return (
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <ConfirmDialog
        isVisible={name !== null}
        title={`Delete ${name}?`}
        confirmLabel="Delete"
        onConfirm={() => onDelete(name)}
        onClose={() => setName(null)}
      />
    </SafeAreaInsetsContext>
  );
}

function answerDialog(buttonName) {
  const onDelete = jest.fn();
  render(<DeleteDialog onDelete={onDelete} />);
  fireEvent.press(screen.getByRole('button', { name: buttonName }));
  return onDelete;
}

function finishExitAnimation() {
  act(() => jest.advanceTimersByTime(150));
}

function finishClosing() {
  finishExitAnimation();
  act(() => jest.advanceTimersByTime(1000));
}

describe('ConfirmDialog', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('is removed before it calls onConfirm', () => {
    const onDelete = answerDialog('Delete');

    finishExitAnimation();

    expect(screen.queryByRole('heading')).not.toBeOnTheScreen();
    expect(onDelete).not.toHaveBeenCalled();
  });

  it('calls the onConfirm that was current at the press, once', () => {
    const onDelete = answerDialog('Delete');

    finishClosing();

    expect(onDelete.mock.calls).toEqual([['Long term']]);
  });

  it('does not call onConfirm after Cancel', () => {
    const onDelete = answerDialog('Cancel');

    finishClosing();

    expect(onDelete).not.toHaveBeenCalled();
  });

  it('keeps its title during the exit animation', () => {
    answerDialog('Cancel');

    expect(screen.getByRole('heading', { name: 'Delete Long term?' })).toBeOnTheScreen();
  });
});
