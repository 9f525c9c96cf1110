import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { ConfirmDialog } from './ConfirmDialog';

function DeleteDialog({ onDelete }) {
  const [name, setName] = useState('Long term');
  return (
    <ConfirmDialog
      isVisible={name !== null}
      title={`Delete ${name}?`}
      confirmLabel="Delete"
      onConfirm={() => onDelete(name)}
      onClose={() => setName(null)}
    />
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
