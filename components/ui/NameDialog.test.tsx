import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { NameDialog } from './NameDialog';

function submitName(name, onSubmit = jest.fn()) {
  const onClose = jest.fn();
  render(
    <NameDialog
      isVisible
      title="Save result"
      submitLabel="Save"
      validateName={(text) => (text === '' ? 'Enter a name.' : null)}
      describeError={(error) => error.message}
      onSubmit={onSubmit}
      onClose={onClose}
    />,
  );
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  return { onSubmit, onClose };
}

describe('NameDialog', () => {
  it('submits the trimmed name before it closes', async () => {
    const { onSubmit, onClose } = submitName('  Rate spike ');

    await waitFor(() => expect(onClose).toHaveBeenCalled());

    expect(onSubmit.mock.calls).toEqual([['Rate spike']]);
  });

  it('refuses an invalid name with its message', async () => {
    const { onSubmit } = submitName('   ');

    expect(await screen.findByRole('alert')).toHaveTextContent('Enter a name.');
    expect(onSubmit).not.toHaveBeenCalled();
  });

  it('stays open with the reason when the submission fails', async () => {
    const { onClose } = submitName('Rate spike', () => Promise.reject(new Error('No connection.')));

    expect(await screen.findByRole('alert')).toHaveTextContent('No connection.');
    expect(onClose).not.toHaveBeenCalled();
  });
});
