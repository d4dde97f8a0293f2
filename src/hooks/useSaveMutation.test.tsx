import { fireEvent, screen } from '@testing-library/react-native';

import { Button } from '@/components/ui';
import { ApiError } from '@/services/apiError';

import { renderScreen } from '../../test/renderScreen';
import { useSaveMutation } from './useSaveMutation';

test('a retry removes the error of the failed attempt', async () => {
  const save = jest.fn().mockRejectedValueOnce(new ApiError('NETWORK_ERROR', 'No answer.'));
  function SaveButton() {
    const { mutate, isSuccess } = useSaveMutation({ mutationFn: save });
    return <Button label={isSuccess ? 'Saved' : 'Save'} onPress={() => mutate(undefined)} />;
  }
  await renderScreen(SaveButton);
  await fireEvent.press(screen.getByText('Save'));
  await screen.findByText(/reach the server/);

  await fireEvent.press(screen.getByText('Save'));
  await screen.findByText('Saved');

  expect(screen.queryByText(/reach the server/)).toBeNull();
});
