import type { ReactElement } from 'react';
import * as v from 'valibot';

import { codeRequestSchema, codeVerificationSchema } from '@contract/auth';
import { sendSignInCode } from '../../auth/codes';
import { describeError } from '../../http/errorResponse';
import { parseInput } from '../../http/parseInput';
import type { Route, RouteInput } from '../../http/route';
import { definePageRoute } from '../pageRoute';
import {
  confirmationSchema,
  confirmDeletionRequest,
  verifyDeletionRequest,
} from './deletionRequest';
import { CodeStep, ConfirmStep, EmailStep, ResultStep } from './DeletionSteps';

/** Each step validates its own fields, so that it can show its form again with the error. */
const submissionSchema = v.looseObject({
  step: v.optional(v.picklist(['email', 'code', 'confirm']), 'email'),
  email: v.optional(v.string(), ''),
});
type Submission = v.InferOutput<typeof submissionSchema>;

/** Returns the page of the next step. */
async function submitStep({
  context,
  body,
  language,
  request,
}: RouteInput<'public', unknown, unknown, Submission>): Promise<ReactElement> {
  switch (body.step) {
    case 'email': {
      const { email } = parseInput(codeRequestSchema, body);
      await sendSignInCode(context, { email, ipAddress: request.ip, language });
      return <CodeStep email={email} />;
    }
    case 'code': {
      const verification = parseInput(codeVerificationSchema, body);
      const deletion = await verifyDeletionRequest(context, verification);
      return deletion ? (
        <ConfirmStep email={verification.email} {...deletion} />
      ) : (
        <ResultStep result="noAccount" />
      );
    }
    case 'confirm': {
      const { confirmationToken } = parseInput(confirmationSchema, body);
      await confirmDeletionRequest(context, confirmationToken);
      return <ResultStep result="deleted" />;
    }
  }
}

export const deleteAccountRoutes: Route[] = [
  definePageRoute({
    method: 'GET',
    url: '/delete-account',
    summary: 'Show the form that deletes an account without the app',
    isIndexable: true,
    render: async () => <EmailStep email="" />,
  }),
  definePageRoute({
    method: 'POST',
    url: '/delete-account',
    summary: 'Submit one step of the account deletion form',
    body: submissionSchema,
    async render(input) {
      try {
        return await submitStep(input);
      } catch (error) {
        const refusal = describeError(error, input.language);
        if (refusal.status >= 500) {
          throw error;
        }
        input.reply.status(refusal.status);
        const Step = input.body.step === 'code' ? CodeStep : EmailStep;
        return <Step email={input.body.email} error={refusal.body.message} />;
      }
    },
  }),
];
