import type { Domain } from '../domain';
import { assetRoute } from './assetRoute';
import { deleteAccountRoutes } from './deleteAccount/routes';
import { policyRoutes } from './policyRoutes';

export const pagesDomain: Domain = {
  routes: [assetRoute, ...policyRoutes, ...deleteAccountRoutes],
  jobs: [],
};
