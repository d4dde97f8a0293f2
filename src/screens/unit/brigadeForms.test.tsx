import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { failWith, NETWORK_FAILURE, type FakeRoutes } from '../../../test/fakeApi';
import { pressButton, typeText } from '../../../test/interactions';
import { BRIGADE_PATH, createPickedFile, renderUnitScreen } from '../../../test/unitFixtures';
import { BrigadeDetailsFormScreen } from './details/BrigadeDetailsFormScreen';
import { StationFormScreen } from './details/StationFormScreen';
import { MarkFormScreen } from './marks/MarkFormScreen';
import { VehicleFormScreen } from './vehicles/VehicleFormScreen';

afterEach(() => act(() => onlineManager.setOnline(true)));

describe('the vehicle form', () => {
  const VEHICLE = {
    id: 'vehicle-1',
    name: 'GBA',
    callsign: '679 S 21',
    seats: 6,
    licenceCategory: 'C',
    photoId: null,
    photoUrl: null,
  };
  const SAVE_ROUTE = `PUT ${BRIGADE_PATH}/vehicles/vehicle-1`;
  const DELETE_ROUTE = `DELETE ${BRIGADE_PATH}/vehicles/vehicle-1`;

  async function renderForm(routes: FakeRoutes = {}) {
    const rendered = await renderUnitScreen(VehicleFormScreen, 'commander', {
      params: { vehicleId: VEHICLE.id },
      routes: {
        [`GET ${BRIGADE_PATH}/vehicles`]: { items: [VEHICLE] },
        [SAVE_ROUTE]: {},
        [DELETE_ROUTE]: {},
        ...routes,
      },
    });
    await screen.findByLabelText('Name');
    return rendered;
  }

  test('shows an error beside an invalid field and sends nothing', async () => {
    const { api } = await renderForm();
    await typeText('Seats', '0');
    await pressButton('Save');
    expect(await screen.findByText('Enter a number from 1 to 60.')).toBeOnTheScreen();
    expect(api.getRequests(SAVE_ROUTE)).toEqual([]);
  });

  test('keeps its data after a failed save', async () => {
    await renderForm({ [SAVE_ROUTE]: NETWORK_FAILURE });
    await typeText('Name', 'GCBA 5/32');
    await pressButton('Save');
    await screen.findByText(/reach the server/);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('GCBA 5/32');
  });

  test('disables saving and deleting offline', async () => {
    await renderForm();
    await act(() => onlineManager.setOnline(false));
    expect(screen.getByText('Offline – changes need a connection')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
  });

  test('deletes only after a confirmation', async () => {
    const { api } = await renderForm();
    await pressButton('Delete');
    await screen.findByText('Delete GBA?');
    expect(api.getRequests(DELETE_ROUTE)).toEqual([]);
    await fireEvent.press(screen.getByText('Delete'));
    await screen.findByText('Previous screen');
    expect(api.getRequests(DELETE_ROUTE)).toHaveLength(1);
  });

  test('retries a failed upload with the same file', async () => {
    const { api, services } = await renderForm({ 'POST /media': NETWORK_FAILURE });
    jest
      .mocked(services.files.pickImage)
      .mockResolvedValueOnce(createPickedFile('gba.jpg', 'image/jpeg'));
    await pressButton('Add a photo');
    await pressButton('Take a photo');
    await screen.findByText('Upload failed');
    api.setRoutes({ 'POST /media': { id: 'media-1', url: '/media/media-1' } });
    await pressButton('Retry upload');
    await screen.findByText('Change the photo');
    await pressButton('Save');
    await screen.findByText('Previous screen');
    expect(api.getRequests(SAVE_ROUTE)[0]?.body).toMatchObject({ photoId: 'media-1' });
  });
});

test('the mark form shows a taken label beside the field and in a toast', async () => {
  await renderUnitScreen(MarkFormScreen, 'commander', {
    routes: {
      [`GET ${BRIGADE_PATH}/marks`]: { items: [] },
      [`GET ${BRIGADE_PATH}/qualification-types`]: { items: [] },
      [`POST ${BRIGADE_PATH}/marks`]: failWith(409, 'MARK_LABEL_TAKEN'),
    },
  });
  await typeText('Label', 'C');
  await pressButton('Save');
  await waitFor(() => expect(screen.getAllByText(/label already exists/)).toHaveLength(2));
});

test('the mark form saves each comma-separated qualification as a requirement', async () => {
  const saveRoute = `POST ${BRIGADE_PATH}/marks`;
  const { api } = await renderUnitScreen(MarkFormScreen, 'commander', {
    routes: {
      [`GET ${BRIGADE_PATH}/marks`]: { items: [] },
      [`GET ${BRIGADE_PATH}/qualification-types`]: { items: [] },
      [saveRoute]: {},
    },
  });
  await typeText('Label', 'PS');
  await typeText('Other required qualifications (optional)', 'Pilarz, Sternik, ');
  await pressButton('Save');
  await screen.findByText('Previous screen');
  expect(api.getRequests(saveRoute)[0]?.body).toMatchObject({
    requiredQualTypes: ['Pilarz', 'Sternik'],
  });
});

describe('the details forms', () => {
  const SAVE_ROUTE = `PATCH ${BRIGADE_PATH}`;
  const routes = {
    [`GET ${BRIGADE_PATH}`]: {
      id: 'brigade-1',
      name: 'OSP Lipowo',
      kind: 'OSP',
      inRescueSystem: null,
      phone: '998; 112',
      email: 'osp@example.org',
      lat: 51.1,
      lng: 18.9,
      minimumCrewCount: 4,
    },
    [SAVE_ROUTE]: {},
  };

  test('send only the edited details', async () => {
    const { api } = await renderUnitScreen(BrigadeDetailsFormScreen, 'admin', { routes });
    await typeText('Founded', '1926');
    await typeText('Email', '');
    await pressButton('Save');
    await screen.findByText('Previous screen');
    expect(api.getRequests(SAVE_ROUTE)[0]?.body).toEqual({ foundedYear: 1926, email: null });
  });

  test('accept a phone number copied from contacts', async () => {
    const { api } = await renderUnitScreen(BrigadeDetailsFormScreen, 'admin', { routes });
    await typeText('Phone', '\u202a+48\u00a0600\u00a0100\u00a0200\u202c');
    await pressButton('Save');
    await screen.findByText('Previous screen');
    expect(api.getRequests(SAVE_ROUTE)[0]?.body).toEqual({ phone: '+48 600 100 200' });
  });

  test('move the station to the tapped position', async () => {
    const { api } = await renderUnitScreen(StationFormScreen, 'admin', { routes });
    const position = { lat: 51.2, lng: 18.8 };
    await fireEvent(await screen.findByTestId('map'), 'press', position);
    await pressButton('Save');
    await screen.findByText('Previous screen');
    expect(api.getRequests(SAVE_ROUTE)[0]?.body).toEqual({ position, minimumCrewCount: 4 });
  });
});
