import type { ApiSchema } from '@/models/api';
import { saveRecord } from '@/services/saveRecord';

import { httpClient } from './httpClient';

type ItemDetails = ApiSchema<'BoardItemDetails'>;
type CalendarFeed = ApiSchema<'CalendarFeed'>;

const getItemsPath = (brigadeId: string) => `/brigades/${brigadeId}/board-items`;
const getFeedPath = (brigadeId: string) => `/brigades/${brigadeId}/calendar-feed`;

export async function fetchBoardPage(brigadeId: string, offset: number) {
  const params = { offset };
  return (await httpClient.get<ApiSchema<'BoardPage'>>(getItemsPath(brigadeId), { params })).data;
}

export async function fetchMonthItems(brigadeId: string, month: string) {
  const { data } = await httpClient.get<{ items: ApiSchema<'BoardItem'>[] }>(
    `/brigades/${brigadeId}/calendar`,
    { params: { month } },
  );
  return data.items;
}

export async function fetchBoardItem(brigadeId: string, itemId: string) {
  return (await httpClient.get<ItemDetails>(`${getItemsPath(brigadeId)}/${itemId}`)).data;
}

/** Creates the item unless `itemId` is given. */
export function saveBoardItem(
  brigadeId: string,
  itemId: string | undefined,
  fields: ApiSchema<'BoardItemFieldsInput'>,
) {
  return saveRecord<ItemDetails>(getItemsPath(brigadeId), itemId, fields);
}

export async function deleteBoardItem(brigadeId: string, itemId: string) {
  await httpClient.delete(`${getItemsPath(brigadeId)}/${itemId}`);
}

export async function answerBoardItem(
  brigadeId: string,
  itemId: string,
  answer: ApiSchema<'BoardAnswer'>,
) {
  await httpClient.put(`${getItemsPath(brigadeId)}/${itemId}/answer`, { answer });
}

export async function fetchEngagement(brigadeId: string, membershipId: string) {
  const path = `/brigades/${brigadeId}/members/${membershipId}/engagement`;
  return (await httpClient.get<ApiSchema<'Engagement'>>(path)).data;
}

export async function fetchCalendarFeed(brigadeId: string) {
  return (await httpClient.get<CalendarFeed>(getFeedPath(brigadeId))).data;
}

export async function createCalendarFeed(brigadeId: string) {
  return (await httpClient.put<CalendarFeed>(getFeedPath(brigadeId), {})).data;
}

export async function revokeCalendarFeed(brigadeId: string) {
  await httpClient.delete(getFeedPath(brigadeId));
}
