import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';

import { brigadeKeys } from '@/hooks/brigadeKeys';
import type { ApiSchema } from '@/models/api';
import {
  answerBoardItem,
  createCalendarFeed,
  deleteBoardItem,
  fetchBoardItem,
  fetchBoardPage,
  fetchCalendarFeed,
  fetchEngagement,
  fetchMonthItems,
  revokeCalendarFeed,
  saveBoardItem,
} from '@/services/boardService';

import { useActiveMembership } from './useActiveMembership';
import { useSaveMutation } from './useSaveMutation';

const boardKeys = {
  all: (brigadeId: string) => [...brigadeKeys.detail(brigadeId), 'board'],
  list: (brigadeId: string) => [...boardKeys.all(brigadeId), 'list'],
  month: (brigadeId: string, month: string) => [...boardKeys.all(brigadeId), 'month', month],
  item: (brigadeId: string, itemId: string) => [...boardKeys.all(brigadeId), 'item', itemId],
  engagement: (brigadeId: string, id: string) => [...boardKeys.all(brigadeId), 'engagement', id],
  feed: (brigadeId: string) => [...brigadeKeys.detail(brigadeId), 'calendar-feed'],
};

export function useBoardItems() {
  const { brigadeId } = useActiveMembership();
  return useInfiniteQuery({
    queryKey: boardKeys.list(brigadeId),
    queryFn: ({ pageParam }) => fetchBoardPage(brigadeId, pageParam),
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextOffset,
    // An item posted between two page requests shifts another item onto both pages.
    select: ({ pages }) => {
      const items = pages.flatMap((page) => page.items);
      return [...new Map(items.map((item) => [item.id, item])).values()];
    },
  });
}

export function useMonthItems(month: string) {
  const { brigadeId } = useActiveMembership();
  return useQuery({
    queryKey: boardKeys.month(brigadeId, month),
    queryFn: () => fetchMonthItems(brigadeId, month),
  });
}

export function useBoardItem(itemId: string) {
  const { brigadeId } = useActiveMembership();
  return useQuery({
    queryKey: boardKeys.item(brigadeId, itemId),
    queryFn: () => fetchBoardItem(brigadeId, itemId),
  });
}

export function useSaveBoardItem(itemId?: string) {
  const { brigadeId } = useActiveMembership();
  return useSaveMutation({
    mutationFn: (fields: ApiSchema<'BoardItemFieldsInput'>) =>
      saveBoardItem(brigadeId, itemId, fields),
    invalidates: [boardKeys.all(brigadeId)],
  });
}

export function useDeleteBoardItem(itemId: string) {
  const { brigadeId } = useActiveMembership();
  return useSaveMutation({
    mutationFn: () => deleteBoardItem(brigadeId, itemId),
    invalidates: [boardKeys.all(brigadeId)],
  });
}

/** Stays pending until the lists show the answer, so that the buttons never flash the old one. */
export function useAnswerBoardItem() {
  const { brigadeId } = useActiveMembership();
  const queryClient = useQueryClient();
  return useSaveMutation({
    mutationFn: ({ itemId, answer }: { itemId: string; answer: ApiSchema<'BoardAnswer'> }) =>
      answerBoardItem(brigadeId, itemId, answer),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: boardKeys.all(brigadeId) }),
  });
}

export function useEngagement(membershipId: string) {
  const { brigadeId } = useActiveMembership();
  return useQuery({
    queryKey: boardKeys.engagement(brigadeId, membershipId),
    queryFn: () => fetchEngagement(brigadeId, membershipId),
  });
}

export function useCalendarFeed() {
  const { brigadeId } = useActiveMembership();
  const queryKey = boardKeys.feed(brigadeId);
  return {
    // The link is a credential, so it is not written to the cache on disk.
    feedQuery: useQuery({
      queryKey,
      queryFn: () => fetchCalendarFeed(brigadeId),
      meta: { persist: false },
    }),
    createFeed: useSaveMutation({
      mutationFn: () => createCalendarFeed(brigadeId),
      invalidates: [queryKey],
    }),
    revokeFeed: useSaveMutation({
      mutationFn: () => revokeCalendarFeed(brigadeId),
      invalidates: [queryKey],
    }),
  };
}
