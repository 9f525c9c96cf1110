import { act, fireEvent, waitFor } from '@testing-library/react-native';
import { router, Stack } from 'expo-router';
import { renderRouter, screen } from 'expo-router/testing-library';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';

import { useDiscardGuard } from './useDiscardGuard';

function Form({ hasChanges }) {
  const guard = useDiscardGuard(hasChanges);
  return (
    <>
      <Button label="Save" onPress={() => guard.leaveScreen(() => router.back())} />
      <ConfirmDialog {...guard.dialogProps} />
    </>
  );
}

function openForm({ hasChanges }) {
  renderRouter({
    _layout: () => <Stack />,
    index: () => null,
    form: () => <Form hasChanges={hasChanges} />,
  });
  act(() => router.push('/form'));
}

describe('useDiscardGuard', () => {
  it('leaves an unchanged form without a question', () => {
    openForm({ hasChanges: false });

    act(() => router.back());

    expect(screen).toHavePathname('/');
  });

  it('stays on a changed form after Keep editing', async () => {
    openForm({ hasChanges: true });
    act(() => router.back());

    fireEvent.press(screen.getByRole('button', { name: 'Keep editing' }));

    await waitFor(() => expect(screen.queryByText('Discard changes?')).toBeNull());
    expect(screen).toHavePathname('/form');
  });

  it('leaves a changed form after Discard', async () => {
    openForm({ hasChanges: true });
    act(() => router.back());

    fireEvent.press(screen.getByRole('button', { name: 'Discard' }));

    await waitFor(() => expect(screen).toHavePathname('/'));
  });

  it('leaves a changed form through leaveScreen without a question', () => {
    openForm({ hasChanges: true });

    fireEvent.press(screen.getByRole('button', { name: 'Save' }));

    expect(screen).toHavePathname('/');
  });
});
