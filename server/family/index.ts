import type { Domain } from '../domain';
import { unlinkAdultsJob } from './guardianships';
import {
  mailFamilyInvitationJob,
  sweepFamilyInvitationsJob,
} from './invitationJobs';
import { familyRoutes } from './routes';

export const familyDomain: Domain = {
  routes: familyRoutes,
  jobs: [mailFamilyInvitationJob, sweepFamilyInvitationsJob, unlinkAdultsJob],
};
