import type { Route } from '../http/route';
import { definePageRoute } from './pageRoute';
import { ContactPage, PrivacyPage, StandardsPage } from './PolicyPages';

const POLICY_PAGES = [
  { url: '/privacy', summary: 'Show the privacy policy', Page: PrivacyPage },
  {
    url: '/standards',
    summary: 'Show the community and child-safety standards',
    Page: StandardsPage,
  },
  { url: '/contact', summary: 'Show how to reach us', Page: ContactPage },
];

export const policyRoutes: Route[] = POLICY_PAGES.map(({ Page, ...route }) =>
  definePageRoute({
    ...route,
    method: 'GET',
    isIndexable: true,
    render: async () => <Page />,
  }),
);
