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

async function mutateInOneTask(variablesList: object[]) {
  const save = jest.fn().mockResolvedValue(null);
  function SaveButton() {
    const { mutate, isSuccess } = useSaveMutation<null, object>({ mutationFn: save });
    const saveAll = () => variablesList.forEach((variables) => mutate(variables));
    return <Button label={isSuccess ? 'Saved' : 'Save'} onPress={saveAll} />;
  }
  await renderScreen(SaveButton);
  await fireEvent.press(screen.getByText('Save'));
  await screen.findByText('Saved');
  return save;
}

test('a repeated call with equal variables saves once', async () => {
  const save = await mutateInOneTask([{ name: 'GBA' }, { name: 'GBA' }]);

  expect(save).toHaveBeenCalledTimes(1);
});

test('calls with different variables all save', async () => {
  const save = await mutateInOneTask([{ name: 'GBA' }, { name: 'GLM' }]);

  expect(save).toHaveBeenCalledTimes(2);
});
