import { useEffect, useState } from 'react';

import type { ApiSchema } from '@/models/api';
import { openLiveSocket } from '@/services/liveSocket';

export type DisplayAlarm = ApiSchema<'DisplayAlarm'>;
export type DisplayOverview = ApiSchema<'DisplayOverview'>;

interface DisplayFeed {
  overview?: DisplayOverview;
  alarms?: DisplayAlarm[];
  /** The server's clock minus this device's. A television's clock is often wrong. */
  clockOffsetMs: number;
  /** In the server's time. Null while the feed is live. */
  disconnectedAt: number | null;
  isRefused: boolean;
}

type FeedEvent = ApiSchema<'DisplayMessage'> | { type: 'disconnected' } | { type: 'refused' };

const INITIAL_FEED: DisplayFeed = { clockOffsetMs: 0, disconnectedAt: null, isRefused: false };

function applyEvent(feed: DisplayFeed, event: FeedEvent, time: number): DisplayFeed {
  switch (event.type) {
    case 'overview': {
      const { overview } = event;
      return { ...feed, overview, clockOffsetMs: Date.parse(overview.serverTime) - time };
    }
    case 'alarms':
      return { ...feed, alarms: event.alarms, disconnectedAt: null };
    case 'disconnected':
      return { ...feed, disconnectedAt: feed.disconnectedAt ?? time + feed.clockOffsetMs };
    case 'refused':
      return { ...INITIAL_FEED, isRefused: true };
    case 'pong':
      return feed;
  }
}

export function useDisplayFeed(linkKey: string): DisplayFeed {
  const [feed, setFeed] = useState(INITIAL_FEED);

  useEffect(() => {
    function handleEvent(event: FeedEvent) {
      const time = Date.now();
      setFeed((currentFeed) => applyEvent(currentFeed, event, time));
    }
    const socket = openLiveSocket<ApiSchema<'DisplayMessage'>>({
      path: '/ws/display',
      token: linkKey,
      onMessage: handleEvent,
      onDisconnect: () => handleEvent({ type: 'disconnected' }),
      onRefusal: () => handleEvent({ type: 'refused' }),
    });
    return socket.close;
  }, [linkKey]);

  return feed;
}
