import type { Domain } from '../domain';
import { assetRoute } from './assetRoute';

export const pagesDomain: Domain = { routes: [assetRoute], jobs: [] };
