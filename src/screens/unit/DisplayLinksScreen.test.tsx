import { onlineManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import { pressButton, typeText } from '../../../test/interactions';
import { BRIGADE_PATH, renderUnitScreen } from '../../../test/unitFixtures';
import { DisplayLinksScreen } from './DisplayLinksScreen';

const LINKS_PATH = `${BRIGADE_PATH}/display-links`;
const LINK_URL = 'https://zastep.test/display#secret';
const LINK = {
  id: 'link-1',
  name: 'Garage TV',
  createdByName: 'Anna Wójcik',
  createdAt: '2027-01-08T10:00:00Z',
  lastUsedAt: null,
  isActive: true,
};

function renderLinks(items: object[] = []) {
  return renderUnitScreen(DisplayLinksScreen, 'commander', {
    routes: {
      [`GET ${LINKS_PATH}`]: { items },
      [`POST ${LINKS_PATH}`]: { ...LINK, key: 'secret', url: LINK_URL },
      [`DELETE ${LINKS_PATH}/link-1`]: null,
    },
  });
}

async function submitLink(name: string) {
  await pressButton('New link');
  await typeText('Name', name);
  await pressButton('Create link');
}

afterEach(() => act(() => onlineManager.setOnline(true)));

test('shows the URL of a new link', async () => {
  await renderLinks();
  await submitLink('Garage TV');
  expect(await screen.findByText(LINK_URL)).toBeOnTheScreen();
});

test('shares a new link', async () => {
  const { services } = await renderLinks();
  await submitLink('Garage TV');
  await pressButton('Share the link');
  expect(services.links.shareLink).toHaveBeenCalledWith({ title: 'Garage TV', url: LINK_URL });
});

test('starts the next link with an empty form', async () => {
  await renderLinks();
  await submitLink('Garage TV');
  await pressButton('I have copied it');
  await waitFor(() => expect(screen.queryByText(LINK_URL)).toBeNull());
  await pressButton('New link');
  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('');
});

test('rejects a name of only spaces', async () => {
  const { api } = await renderLinks();
  await submitLink('  ');
  await screen.findByText('Check this value.');
  expect(api.getRequests(`POST ${LINKS_PATH}`)).toEqual([]);
});

test('says why a link no longer works', async () => {
  await renderLinks([{ ...LINK, isActive: false }]);
  expect(await screen.findByText(/Anna Wójcik is no longer a commander/)).toBeOnTheScreen();
});

test('removes a link after a confirmed revocation', async () => {
  const { api } = await renderLinks([LINK]);
  await pressButton('Revoke: Garage TV');
  api.setRoutes({ [`GET ${LINKS_PATH}`]: { items: [] } });
  await pressButton('Revoke');
  await screen.findByText('No display connected');
  expect(api.getRequests(`DELETE ${LINKS_PATH}/link-1`)).toHaveLength(1);
});

test('disables revoking offline', async () => {
  await renderLinks([LINK]);
  await screen.findByText('Garage TV');
  await act(() => onlineManager.setOnline(false));
  expect(screen.getByRole('button', { name: 'Revoke: Garage TV' })).toBeDisabled();
});
