import type { App } from '../../../server/src/app.ts';
import { PUBLIC_ROUTE } from './options.ts';

export function registerBoardRoutes(app: App) {
  // The API refuses a past deadline, so a test posts and answers an item, then moves it back.
  app.post<{ Params: { itemId: string }; Body: { days: number } }>(
    '/dev/board-items/:itemId/backdate',
    PUBLIC_ROUTE,
    async ({ params, body }, reply) => {
      await app.database.$client.query(
        `with backdated_answers as (
           update board_answers set first_answered_at = first_answered_at - $2::interval
            where item_id = $1)
         update board_items set deadline = deadline - $2::interval where id = $1`,
        [params.itemId, `${body.days} days`],
      );
      return reply.status(204).send();
    },
  );
}
