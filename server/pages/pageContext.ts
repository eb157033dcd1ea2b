import type { TFunction } from 'i18next';
import { createContext, use } from 'react';

import type { Language } from '@contract/enums';

export interface PageEnvironment {
  t: TFunction;
  language: Language;
  /** Prefix of every link and asset. May include a path. */
  publicUrl: string;
  /** Absolute URL of the request, with its query. */
  currentUrl: string;
  contactEmail: string;
}

export const PageContext = createContext<PageEnvironment | null>(null);

export function usePage(): PageEnvironment {
  const environment = use(PageContext);
  if (!environment) {
    throw new Error('usePage requires a route from definePageRoute');
  }
  return environment;
}
