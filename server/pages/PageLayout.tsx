import type { ReactElement, ReactNode } from 'react';

import type { PersonalColor } from '@contract/enums';
import { usePage } from './pageContext';

const FOOTER_LINKS = [
  { path: '/privacy', labelKey: 'pages.footer.privacy' },
  { path: '/standards', labelKey: 'pages.footer.standards' },
  { path: '/contact', labelKey: 'pages.footer.contact' },
  { path: '/delete-account', labelKey: 'pages.footer.deleteAccount' },
] as const;

interface PageLayoutProps {
  title: string;
  /** Replaces the heading that shows `title`. Must contain an h1. */
  hero?: ReactNode;
  /** Background of the hero. Defaults to the app's pale green. */
  color?: PersonalColor;
  /** Extra elements for the document head. */
  head?: ReactNode;
  children: ReactNode;
}

function PageFooter(): ReactElement {
  const { t, language, publicUrl, currentUrl } = usePage();
  const otherLanguage = language === 'en' ? 'es' : 'en';
  const translationUrl = new URL(currentUrl);
  translationUrl.searchParams.set('lang', otherLanguage);
  return (
    <footer className="column">
      {FOOTER_LINKS.map(({ path, labelKey }) => (
        <a key={path} href={`${publicUrl}${path}?lang=${language}`}>
          {t(labelKey)}
        </a>
      ))}
      <a href={translationUrl.href} lang={otherLanguage}>
        {t('pages.footer.otherLanguage')}
      </a>
    </footer>
  );
}

export default function PageLayout({
  title,
  hero = <h1>{title}</h1>,
  color,
  head,
  children,
}: PageLayoutProps): ReactElement {
  const { t, language, publicUrl } = usePage();
  const logoUrl = `${publicUrl}/assets/logo.svg`;
  return (
    <html lang={language}>
      <head>
        <meta charSet="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>{`${title} · ${t('pages.appName')}`}</title>
        <link rel="icon" href={logoUrl} />
        <link rel="stylesheet" href={`${publicUrl}/assets/base.css`} />
        {head}
      </head>
      <body data-color={color}>
        <header>
          <div className="column">
            <p className="brand">
              <img src={logoUrl} alt="" width={28} height={28} />
              {t('pages.appName')}
            </p>
            {hero}
          </div>
        </header>
        <main className="column">{children}</main>
        <PageFooter />
      </body>
    </html>
  );
}
