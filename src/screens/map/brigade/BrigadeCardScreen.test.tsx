import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import type { BrigadeCard } from '@/services/brigadeCardService';
import { PhonePager } from '@/services/device/phone/PhonePager';
import { useFavoritesStore } from '@/services/local/favoritesStore';

import { BRIGADE_ID, createMe, createMembership } from '../../../../test/accountFixtures';
import { failWith } from '../../../../test/fakeApi';
import { createFakeDeviceServices } from '../../../../test/fakeDeviceServices';
import { createPin } from '../../../../test/mapFixtures';
import { renderScreen } from '../../../../test/renderScreen';
import { BrigadeCardScreen } from './BrigadeCardScreen';

const CARD: BrigadeCard = {
  ...createPin(),
  officialName: null,
  foundedYear: null,
  crewCount: null,
  minimumCrewCount: 4,
  address: null,
  locality: null,
  gmina: null,
  county: null,
  phone: null,
  email: null,
  updatedAt: '2025-01-01T00:00:00.000Z',
  hasAdmin: true,
  vehicles: [],
  photos: [],
};
const params = { brigadeId: BRIGADE_ID };
const route = `GET /brigades/${BRIGADE_ID}`;

async function renderCard(overrides: Partial<BrigadeCard> = {}, me?: ReturnType<typeof createMe>) {
  const view = await renderScreen(BrigadeCardScreen, {
    params,
    me,
    services: { ...createFakeDeviceServices(), Pager: PhonePager },
    destinations: ['Join'],
    routes: {
      [route]: { ...CARD, ...overrides },
      'GET /config': { publicUrl: 'https://zastep.example' },
    },
  });
  await screen.findByRole('heading', { name: 'OSP Lipowo' });
  return view;
}

it('shows unknown facts as unknown, never as zero or no', async () => {
  await renderCard();
  expect(screen.getByText('Rescue system: unknown')).toBeOnTheScreen();
  expect(screen.getAllByText('Unknown')).toHaveLength(5);
});

it('has a map as its banner without photos', async () => {
  await renderCard();
  expect(screen.getByLabelText('Map of the station')).toBeOnTheScreen();
});

it('has the photos as its banner', async () => {
  const photo = { url: '/media/1', thumbnailUrl: '/media/1', caption: 'Remiza', createdAt: '' };
  await renderCard({
    photos: [
      { ...photo, id: '1' },
      { ...photo, id: '2' },
    ],
  });
  expect(screen.getByText('1/2')).toBeOnTheScreen();
});

it.each([
  ['+48 43 841-20-08; 998', 'tel:+48438412008'],
  ['43 841 20 08 wew. 12', 'tel:438412008'],
  ['43/841-20-08 lub 600 100 200', 'tel:438412008'],
  ['998', 'tel:998'],
])('dials "%s" as %s', async (phone, expectedUrl) => {
  await renderCard({ phone });
  await fireEvent.press(screen.getByRole('button', { name: 'Call' }));
  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});

it('opens a mail to the brigade', async () => {
  await renderCard({ email: 'osp@example.org' });
  await fireEvent.press(screen.getByRole('button', { name: 'Send email' }));
  expect(Linking.openURL).toHaveBeenLastCalledWith('mailto:osp@example.org');
});

it('shares a link at the public address', async () => {
  const { services } = await renderCard();
  await fireEvent.press(screen.getByRole('button', { name: 'Share' }));
  const url = `https://zastep.example/app/brigades/${BRIGADE_ID}`;
  await waitFor(() =>
    expect(services.links.shareLink).toHaveBeenCalledWith({ title: 'OSP Lipowo', url }),
  );
});

it('keeps a favourite on the device', async () => {
  await renderCard();
  await fireEvent.press(screen.getByRole('switch', { name: 'Favourite' }));
  expect(useFavoritesStore.getState().favorites).toEqual([createPin()]);
});

it('leads a signed-in outsider to Join', async () => {
  const { getCurrentRoute } = await renderCard({}, createMe([], { memberships: [] }));
  await fireEvent.press(screen.getByRole('button', { name: 'Request to join' }));
  expect(getCurrentRoute()).toMatchObject({ name: 'Join', params });
});

it('shows a pending request', async () => {
  await renderCard({}, createMe([], { memberships: [createMembership({ status: 'pending' })] }));
  expect(screen.getByText('Awaiting approval')).toBeOnTheScreen();
});

it('does not ask a member to join', async () => {
  await renderCard({}, createMe());
  expect(screen.queryByText('Request to join')).toBeNull();
});

it('explains a link to a brigade that does not exist', async () => {
  await renderScreen(BrigadeCardScreen, {
    params,
    routes: { [route]: failWith(404, 'NOT_FOUND') },
  });
  expect(await screen.findByText('No such brigade')).toBeOnTheScreen();
});
