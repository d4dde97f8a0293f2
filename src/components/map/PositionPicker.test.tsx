import { act, fireEvent, screen } from '@testing-library/react-native';
import { create } from 'zustand';

import type { Coordinates } from '@/models/geo';

import { renderScreen } from '../../../test/renderScreen';
import { PositionPicker } from './PositionPicker';

const STATION = { lat: 51.1, lng: 18.9 };
const POSITION = { lat: 51.2, lng: 18.8 };

async function renderPicker() {
  const useForm = create<{ value: Coordinates | null }>(() => ({ value: null }));
  const setValue = (value: Coordinates) => useForm.setState({ value });
  function PickerForm() {
    return <PositionPicker value={useForm().value} onChange={setValue} initialCenter={STATION} />;
  }
  await renderScreen(PickerForm);
  return setValue;
}

const getCamera = () => screen.getByTestId('map').props.move.camera;

it('places the pin at a tap and leaves the camera where it is', async () => {
  await renderPicker();
  await fireEvent(screen.getByTestId('map'), 'press', POSITION);
  expect(screen.getByTestId('map').props.markers).toMatchObject([POSITION]);
  expect(getCamera().lat).toBeCloseTo(STATION.lat);
});

it('moves to a position that the form sets', async () => {
  const setValue = await renderPicker();
  await act(() => setValue(POSITION));
  expect(getCamera().lat).toBeCloseTo(POSITION.lat);
});
