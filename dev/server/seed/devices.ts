import type { App } from '../../../server/src/app.ts';

/** One crew member has no phone, one has denied a permission, and the relay refuses one token. */
export async function seedDevices(app: App) {
  await app.database.$client.query(`
    insert into devices (session_id, user_id, token, platform, can_ring)
    select distinct on (users.id) sessions.id, users.id,
           case when email like 'member12@%' then 'failing-' else 'sample-' end || users.id,
           'android', email not like 'member11@%'
      from sessions join users on users.id = sessions.user_id
     where email like '%@crew.zastep.test' and email not like 'member13@%'
        on conflict do nothing`);
}
