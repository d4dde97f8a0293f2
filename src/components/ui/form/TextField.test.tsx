import { fireEvent, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { TextField } from '@/components/ui';

import { renderScreen } from '../../../../test/renderScreen';

function TitleForm() {
  const { control } = useForm({ defaultValues: { title: '' }, mode: 'onChange' });
  return <TextField control={control} name="title" label="Title" rules={{ maxLength: 5 }} />;
}

test('a text that is too long is told its limit and its length', async () => {
  await renderScreen(TitleForm);

  await fireEvent.changeText(screen.getByLabelText('Title'), 'Training');

  expect(await screen.findByText('Use at most 5 characters. This has 8.')).toBeOnTheScreen();
});
