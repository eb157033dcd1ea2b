import type { Domain } from '../domain';
import { deleteUnusedAvatarJob } from './avatars';
import { deleteMediaDirectoriesJob, deleteMediaFilesJob } from './deletion';
import { mediaRoutes } from './routes';

export const mediaDomain: Domain = {
  routes: mediaRoutes,
  jobs: [deleteMediaFilesJob, deleteMediaDirectoriesJob, deleteUnusedAvatarJob],
};
