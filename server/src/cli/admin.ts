import { Command } from 'commander';
import { z } from 'zod';
import { loadDatabaseConfig } from '../config.ts';
import { createDatabase, type Database } from '../database/client.ts';
import { checkDatabase } from '../database/preflight.ts';
import { ApiError, OperatorError } from '../lib/errors.ts';
import { runCommand } from '../lib/run-command.ts';
import { emailSchema } from '../lib/schemas.ts';
import { grantAdmin, listRequestsWithoutAdmin } from '../modules/memberships/grant-admin.ts';

async function runWithDatabase(action: (database: Database) => Promise<void>) {
  const { DATABASE_URL } = loadDatabaseConfig();
  await checkDatabase(DATABASE_URL);
  const database = createDatabase(DATABASE_URL);
  try {
    await action(database);
  } catch (error) {
    throw error instanceof ApiError ? new OperatorError(error.message) : error;
  } finally {
    await database.$client.end();
  }
}

function parseArgument(schema: z.ZodType<string>, description: string) {
  return (argument: string) => {
    const { data } = schema.safeParse(argument);
    if (!data) throw new OperatorError(`"${argument}" is not ${description}.`);
    return data;
  };
}

const program = new Command('admin').description('Operator commands');

program
  .command('requests')
  .description('list pending join requests to brigades that have no admin')
  .action(() =>
    runWithDatabase(async (database) => {
      const requests = await listRequestsWithoutAdmin(database);
      // console.table escapes control characters in the applicants' text.
      if (requests.length > 0) console.table(requests);
      else console.log('No request is waiting for a first admin.');
    }),
  );

program
  .command('grant')
  .description('make a user an active member, commander and admin of a brigade')
  .argument('<brigade-id>', 'the UUID of the brigade', parseArgument(z.uuid(), 'a brigade id'))
  .argument('<email>', 'the address of the user', parseArgument(emailSchema, 'an e-mail address'))
  .action((brigadeId: string, email: string) =>
    runWithDatabase(async (database) => {
      const brigade = await grantAdmin(database, brigadeId, email);
      console.log(`${email} is now a member, commander and admin of ${brigade.name}.`);
    }),
  );

await runCommand(() => program.parseAsync());
