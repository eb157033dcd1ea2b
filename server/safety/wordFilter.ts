import {
  englishDataset,
  englishRecommendedTransformers,
  RegExpMatcher,
} from 'obscenity';

import type { ReportTargetKind } from '@contract/safety';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { fileReport } from './fileReport';

const matcher = new RegExpMatcher({
  ...englishDataset.build(),
  ...englishRecommendedTransformers,
});

/** The matcher reads digits as letters, so it would flag a plain number such as 455. */
const PLAIN_NUMBER_PATTERN = /\$?\b\d+\b/g;

interface PublicText {
  targetKind: Exclude<ReportTargetKind, 'message'>;
  targetId: string;
  authorId: string;
  texts: (string | null | undefined)[];
}

function hasProfanity(text: string): boolean {
  return matcher.hasMatch(text.replace(PLAIN_NUMBER_PATTERN, ' '));
}

/** Each call to the matcher runs all of its patterns, so texts are tested together, and halved only on a match. */
function listProfaneTexts(texts: string[]): string[] {
  if (!hasProfanity(texts.join('\n'))) {
    return [];
  }
  if (texts.length === 1) {
    return texts;
  }
  const middleIndex = Math.floor(texts.length / 2);
  return [texts.slice(0, middleIndex), texts.slice(middleIndex)].flatMap(
    listProfaneTexts,
  );
}

/** Files a report if `texts` hold profanity. It refuses nothing, and reports the same text once. */
export async function flagPublicText(
  transaction: Database,
  context: Context,
  { texts, ...target }: PublicText,
): Promise<void> {
  const distinctTexts = new Set(texts.map(candidate => candidate ?? ''));
  const text = listProfaneTexts([...distinctTexts]).join('\n');
  if (!text) {
    return;
  }
  const earlierReport = await transaction
    .selectFrom('reports')
    .select('id')
    .where('targetId', '=', target.targetId)
    .where('text', '=', text)
    .executeTakeFirst();
  if (earlierReport) {
    return;
  }
  const author = await transaction
    .selectFrom('users')
    .select('displayName')
    .where('id', '=', target.authorId)
    .executeTakeFirstOrThrow();
  await fileReport(transaction, context, {
    ...target,
    source: 'word_filter',
    reason: 'inappropriate',
    authorName: author.displayName,
    text,
  });
}
