import { onlineManager } from '@tanstack/react-query';
import { act, screen, userEvent } from '@testing-library/react-native';

import { BRIGADE_ID, createMe } from '../../../test/accountFixtures';
import { failWith } from '../../../test/fakeApi';
import { pressButton, typeText } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { BoardItemFormScreen } from './BoardItemFormScreen';
import { BoardItemScreen } from './BoardItemScreen';
import { BoardScreen } from './BoardScreen';

const ITEMS_PATH = `/brigades/${BRIGADE_ID}/board-items`;
const ITEM = {
  id: 'item-1',
  title: 'Annual meeting',
  body: '',
  eventAt: '2099-01-16T16:00:00Z',
  mandatory: true,
  deadline: '2099-01-14T16:00:00Z',
  authorName: 'Anna Wójcik',
  createdAt: '2027-01-08T10:00:00Z',
  ownAnswer: null,
  isOwnAnswerLate: false,
  answeredCount: 3,
  memberCount: 12,
};
const UNDATED_ITEM = { ...ITEM, eventAt: null, deadline: null, mandatory: false };

const renderBoard = (items: object[], routes = {}) =>
  renderScreen(BoardScreen, {
    me: createMe(['member']),
    isGated: true,
    routes: { [`GET ${ITEMS_PATH}`]: { items, nextOffset: null }, ...routes },
  });

async function renderFormWithTitle(routes = {}) {
  const me = createMe(['member', 'commander']);
  await renderScreen(BoardItemFormScreen, { me, isGated: true, routes });
  await userEvent.paste(await screen.findByLabelText('Title'), 'Drill');
}

afterEach(() => jest.restoreAllMocks());
afterEach(() => act(() => onlineManager.setOnline(true)));

test('says when nothing is posted', async () => {
  await renderBoard([]);
  expect(await screen.findByText('Nothing posted')).toBeOnTheScreen();
});

test('leaves an answer unselected when its save fails', async () => {
  await renderBoard([ITEM], {
    [`PUT ${ITEMS_PATH}/item-1/answer`]: failWith(500, 'INTERNAL_ERROR'),
  });
  await userEvent.press(await screen.findByRole('radio', { name: 'Yes' }));
  await screen.findByRole('button', { name: 'Dismiss' });
  expect(screen.getByRole('radio', { name: 'Yes' })).not.toBeChecked();
});

test('disables answering offline', async () => {
  await renderBoard([ITEM]);
  await screen.findByText('Annual meeting');
  await act(() => onlineManager.setOnline(false));
  expect(screen.getByText('Offline – changes need a connection')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Yes' })).toBeDisabled();
});

test('names the Warsaw day of a deadline', async () => {
  await renderBoard([{ ...ITEM, deadline: '2099-01-14T23:30:00Z' }]);
  expect(await screen.findByText('Answer by 15 Jan')).toBeOnTheScreen();
});

test('names the time of a deadline on its last day', async () => {
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2099-01-14T08:00:00Z'));
  await renderBoard([ITEM]);
  expect(await screen.findByText('Answer by 17:00 today')).toBeOnTheScreen();
});

test('offers no answers in the list for an undated item', async () => {
  await renderBoard([UNDATED_ITEM]);
  await screen.findByText('Annual meeting');
  expect(screen.queryByRole('radio', { name: 'Yes' })).toBeNull();
});

describe('the page of an undated item', () => {
  const member = { userId: 'user-2', displayName: 'Jan Lis', avatarUrl: null };
  const renderItem = (answer: string | null) =>
    renderScreen(BoardItemScreen, {
      me: createMe(['member']),
      isGated: true,
      params: { itemId: UNDATED_ITEM.id },
      routes: {
        [`GET ${ITEMS_PATH}/item-1`]: { ...UNDATED_ITEM, members: [{ ...member, answer }] },
      },
    });

  test('offers and lists answers', async () => {
    await renderItem('yes');
    expect(await screen.findByRole('radio', { name: 'Yes' })).toBeEnabled();
    expect(screen.getByText('Yes · 1')).toBeOnTheScreen();
  });

  test('omits the members who have not answered', async () => {
    await renderItem(null);
    await screen.findByText('This notice needs no answer.');
    expect(screen.queryByText('Jan Lis')).toBeNull();
  });
});

test('rejects a title of only spaces', async () => {
  await renderFormWithTitle();
  await typeText('Title', '  ');
  await pressButton('Post');
  expect(await screen.findByText('Enter a title.')).toBeOnTheScreen();
});

test('asks for the deadline of a mandatory item', async () => {
  await renderFormWithTitle();
  await userEvent.press(screen.getByRole('switch', { name: /Mandatory/ }));
  await userEvent.press(screen.getByRole('button', { name: 'Post' }));
  expect(await screen.findByText('A mandatory notice needs a deadline.')).toBeOnTheScreen();
});

test('rejects a deadline after the event', async () => {
  await renderFormWithTitle();
  await typeText('Event time', '2099-01-15T16:00Z');
  await typeText('Answer deadline', '2099-01-20T16:00Z');
  await pressButton('Post');
  expect(await screen.findByText('The deadline cannot be after the event.')).toBeOnTheScreen();
});

test('clears the deadline error when the event moves after the deadline', async () => {
  await renderFormWithTitle();
  await typeText('Event time', '2099-01-15T16:00Z');
  await typeText('Answer deadline', '2099-01-20T16:00Z');
  await pressButton('Post');
  await screen.findByText('The deadline cannot be after the event.');
  await typeText('Event time', '2099-01-21T16:00Z');
  expect(screen.queryByText('The deadline cannot be after the event.')).toBeNull();
});

test('saves an item whose stored deadline is after its event', async () => {
  const item = { ...ITEM, deadline: '2099-01-20T16:00:00Z' };
  const saveItem = jest.fn(() => item);
  await renderScreen(BoardItemFormScreen, {
    me: createMe(['commander']),
    isGated: true,
    params: { itemId: item.id },
    routes: { [`GET ${ITEMS_PATH}/item-1`]: item, [`PUT ${ITEMS_PATH}/item-1`]: saveItem },
  });
  await typeText('Title', 'Drill');
  await pressButton('Save');
  expect(saveItem).toHaveBeenCalledTimes(1);
});

test('keeps the form after a failed save', async () => {
  await renderFormWithTitle({ [`POST ${ITEMS_PATH}`]: failWith(400, 'DEADLINE_IN_PAST') });
  await userEvent.press(screen.getByRole('button', { name: 'Post' }));
  await screen.findAllByText('The deadline must be in the future.');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Drill');
});
