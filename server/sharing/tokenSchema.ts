import * as v from 'valibot';

/** Ignores punctuation that a sentence or a chat app attached to a pasted link. */
export const tokenSchema = v.pipe(
  v.string(),
  v.transform(text => text.replace(/[^\w-]/g, '')),
);
