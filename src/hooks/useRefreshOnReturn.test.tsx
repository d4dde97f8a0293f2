import { act } from '@testing-library/react-native';

import { navigationRef } from '@/navigation/navigationRef';

import { renderScreen } from '../../test/renderScreen';
import { useRefreshOnReturn } from './useRefreshOnReturn';

async function renderRefreshingScreen() {
  const refresh = jest.fn(() => Promise.resolve());
  function RefreshingScreen() {
    useRefreshOnReturn(refresh);
    return null;
  }
  await renderScreen(RefreshingScreen, { destinations: ['SignIn'] });
  return refresh;
}

it('does not refresh a screen that has just opened', async () => {
  expect(await renderRefreshingScreen()).not.toHaveBeenCalled();
});

it('refreshes a screen when the user returns to it', async () => {
  const refresh = await renderRefreshingScreen();
  await act(() => navigationRef.navigate('SignIn'));
  await act(() => navigationRef.goBack());
  expect(refresh).toHaveBeenCalledTimes(1);
});
