import * as v from 'valibot';

import { idSchema } from '@contract/common';
import { getTranslator } from '../i18n';
import PageLayout from '../pages/PageLayout';
import { definePageRoute } from '../pages/pageRoute';
import {
  MAIL_LISTS,
  unsubscribeUser,
  verifyUnsubscribeLink,
} from './subscriptions';

const url = '/unsubscribe/:userId/:list/:signature';
const linkSchema = v.object({
  userId: idSchema,
  list: v.picklist(MAIL_LISTS),
  signature: v.string(),
});
const MAX_FORM_BYTES = 4096;

export const unsubscribeRoutes = [
  // Mail scanners follow links, so a GET only asks.
  definePageRoute({
    method: 'GET',
    url,
    summary: 'Ask whether to unsubscribe from mail',
    params: linkSchema,
    async render({ context, language, params }) {
      verifyUnsubscribeLink(context.config, params);
      const t = getTranslator(language);
      return (
        <PageLayout title={t('notifications.unsubscribe.title')}>
          <p>{t(`notifications.unsubscribe.question.${params.list}`)}</p>
          <form method="post">
            <button className="button" type="submit">
              {t('notifications.unsubscribe.confirm')}
            </button>
          </form>
        </PageLayout>
      );
    },
  }),
  {
    ...definePageRoute({
      method: 'POST',
      url,
      summary: 'Unsubscribe from mail in one click (RFC 8058)',
      params: linkSchema,
      async render({ context, language, params }) {
        await unsubscribeUser(context, params);
        const t = getTranslator(language);
        return (
          <PageLayout title={t('notifications.unsubscribe.doneTitle')}>
            <p>{t('notifications.unsubscribe.done')}</p>
          </PageLayout>
        );
      },
    }),
    // A mail client may post its form as multipart or as URL-encoded data.
    fileBody: { parseAs: 'buffer', maxBytes: MAX_FORM_BYTES } as const,
  },
];
