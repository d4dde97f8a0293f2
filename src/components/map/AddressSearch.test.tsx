import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { failWith, type FakeRoutes } from '../../../test/fakeApi';
import { createSearchResult } from '../../../test/mapFixtures';
import { renderScreen } from '../../../test/renderScreen';
import { AddressSearch } from './AddressSearch';

function AddressForm() {
  const [text, setText] = useState('');
  return (
    <AddressSearch
      label="Address"
      value={text}
      onChangeText={setText}
      onSelect={({ label }) => setText(label)}
    />
  );
}

async function typeAddress(searchRoute: FakeRoutes[string]) {
  await renderScreen(AddressForm, { routes: { 'GET /search': searchRoute } });
  await fireEvent.changeText(screen.getByLabelText('Address'), 'polna');
}

it('passes the chosen suggestion to the form', async () => {
  await typeAddress({ items: [createSearchResult()] });
  await fireEvent.press(await screen.findByText('Polna 14, Lipowo'));
  expect(screen.getByLabelText('Address')).toHaveDisplayValue('Polna 14, Lipowo');
});

it('closes the list after a choice', async () => {
  await typeAddress({ items: [createSearchResult()] });
  await fireEvent.press(await screen.findByText('Polna 14, Lipowo'));
  expect(screen.queryByText('Polna 14, Lipowo')).toBeNull();
});

it('keeps the typed text when the search fails', async () => {
  await typeAddress(failWith(500, 'INTERNAL_ERROR'));
  await screen.findByText(/Suggestions are unavailable/);
  expect(screen.getByLabelText('Address')).toHaveDisplayValue('polna');
});
