import * as v from 'valibot';

import { emailSchema } from './common';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_MINUTES = 10;

/** Accepts a code as it is typed or pasted, with spaces or hyphens. */
export const signInCodeSchema = v.pipe(
  v.string(),
  v.transform(text => text.replace(/[\s-]/g, '')),
  v.regex(
    new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`),
    'validation.common.code',
  ),
);

export const codeRequestSchema = v.object({ email: emailSchema });

export const codeVerificationSchema = v.object({
  email: emailSchema,
  code: signInCodeSchema,
});
export type CodeVerification = v.InferOutput<typeof codeVerificationSchema>;

export const signOutSchema = v.object({
  allDevices: v.optional(v.boolean(), false),
});
export type SignOutRequest = v.InferOutput<typeof signOutSchema>;
