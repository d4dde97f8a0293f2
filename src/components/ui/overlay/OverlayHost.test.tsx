import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderScreen } from '../../../../test/renderScreen';
import { AppText, confirmAction, dismissOverlays, Sheet } from '..';

async function openConfirmation(title = 'Delete it?') {
  const onAnswer = jest.fn();
  await act(() => void confirmAction({ title, confirmLabel: 'Delete' }).then(onAnswer));
  await screen.findByText(title);
  return onAnswer;
}

test('a confirmation over an open sheet is shown once and can be confirmed', async () => {
  await renderScreen(() => (
    <Sheet visible onClose={jest.fn()}>
      <AppText>Details</AppText>
    </Sheet>
  ));
  await screen.findByText('Details');
  const onAnswer = await openConfirmation();
  await fireEvent.press(screen.getByRole('button', { name: 'Delete' }));
  await waitFor(() => expect(onAnswer).toHaveBeenCalledWith(true));
});

test('a confirmation that another one replaces resolves to false', async () => {
  await renderScreen(() => null);
  const onAnswer = await openConfirmation();
  await openConfirmation('Delete another?');
  expect(onAnswer).toHaveBeenCalledWith(false);
});

test('dismissOverlays cancels an open confirmation', async () => {
  await renderScreen(() => null);
  const onAnswer = await openConfirmation();
  await act(dismissOverlays);
  await waitFor(() => expect(onAnswer).toHaveBeenCalledWith(false));
});
