import { sql, type RawBuilder } from 'kysely';

import { isMinorUser, requiresMessageRequest } from './predicates';

/**
 * Array of the guardians who read the conversations of `userAlias`: the parent
 * who runs the profile, and linked guardians until the user is an adult.
 */
export function selectReadingGuardianIds(
  userAlias: string,
  now: Date,
): RawBuilder<string[]> {
  return sql<string[]>`array(
    select reader.guardian_id from guardianships as reader
    where reader.minor_id = ${sql.ref(`${userAlias}.id`)}
      and (${isMinorUser(userAlias, now)} or reader.guardian_id = ${sql.ref(`${userAlias}.managerId`)}))`;
}

/** Array of everyone who receives the frames of the conversation between two `users` aliases. */
export function selectAudienceIds(
  userAlias: string,
  otherAlias: string,
  now: Date,
): RawBuilder<string[]> {
  return sql<
    string[]
  >`(array[${sql.ref(`${userAlias}.id`)}, ${sql.ref(`${otherAlias}.id`)}]
    || ${selectReadingGuardianIds(userAlias, now)}
    || ${selectReadingGuardianIds(otherAlias, now)})`;
}

/**
 * Whether a minor's message counts as writing first, which puts the recipient
 * in their circle. The enclosing query must have the `conversations` table.
 */
export function isMinorWritingFirst(
  senderAlias: string,
  recipientAlias: string,
  now: Date,
): RawBuilder<boolean> {
  return sql<boolean>`(${isMinorUser(senderAlias, now)}
    and (conversations.last_sequence = 0 or ${requiresMessageRequest(recipientAlias, senderAlias, now)}))`;
}
