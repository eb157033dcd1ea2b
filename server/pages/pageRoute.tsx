import type { ReactElement } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';

import { LANGUAGES } from '@contract/enums';
import { describeError } from '../http/errorResponse';
import { defineRoute, type Route, type RouteInput } from '../http/route';
import { getTranslator } from '../i18n';
import ErrorPage from './ErrorPage';
import { PageContext } from './pageContext';

type PageInput<Params, Query, Body> = RouteInput<'public', Params, Query, Body>;

interface PageRoute<Params, Query, Body> extends Pick<
  Route<'public', Params, Query, Body>,
  'method' | 'url' | 'summary' | 'params' | 'query' | 'body'
> {
  /** Lets search engines index the page. */
  isIndexable?: boolean;
  /** Returns a `PageLayout`. A thrown error is sent as an error page. */
  render(input: PageInput<Params, Query, Body>): Promise<ReactElement>;
}

/** Allows no script and no inline style. */
function buildSecurityPolicy(publicUrl: string): string {
  const { origin } = new URL(publicUrl);
  return `default-src ${origin}; script-src 'none'; object-src 'none'; base-uri 'none'; frame-ancestors 'none'; form-action ${origin}; img-src ${origin} data:`;
}

async function renderPageOrError<Params, Query, Body>(
  route: PageRoute<Params, Query, Body>,
  input: PageInput<Params, Query, Body>,
): Promise<ReactElement> {
  try {
    return await route.render(input);
  } catch (error) {
    const refusal = describeError(error, input.language);
    if (refusal.status >= 500) {
      input.request.log.error({ err: error }, 'page failed');
    }
    input.reply.status(refusal.status);
    return <ErrorPage {...refusal} />;
  }
}

/** Defines a public HTML route. A `lang` query parameter overrides Accept-Language. */
export function definePageRoute<Params, Query, Body>(
  route: PageRoute<Params, Query, Body>,
): Route {
  return defineRoute({
    ...route,
    access: 'public',
    async handle(input) {
      const { publicUrl, contactEmail } = input.context.config;
      const currentUrl = publicUrl + input.request.url;
      const requestedLanguage = new URL(currentUrl).searchParams.get('lang');
      const language =
        LANGUAGES.find(code => code === requestedLanguage) ?? input.language;
      const page = await renderPageOrError(route, { ...input, language });
      const t = getTranslator(language);
      const markup = renderToStaticMarkup(
        <PageContext
          value={{ t, language, publicUrl, currentUrl, contactEmail }}>
          {page}
        </PageContext>,
      );
      input.reply.headers({
        'cache-control': 'no-store',
        'content-security-policy': buildSecurityPolicy(publicUrl),
        'content-type': 'text/html; charset=utf-8',
        'x-robots-tag': route.isIndexable ? 'all' : 'noindex, nofollow',
      });
      return `<!doctype html>${markup}`;
    },
  });
}
