import EditPlayerFacts from '@/pages/EditPlayerFacts';
import EditProfile from '@/pages/EditProfile';
import FollowList from '@/pages/FollowList';
import ResumeItemForm from '@/pages/ResumeItemForm';
import ResumeSectionList from '@/pages/ResumeSectionList';
import ScheduleImport from '@/pages/ScheduleImport';
import SearchPeople from '@/pages/SearchPeople';
import UserProfile from '@/pages/UserProfile';
import type { RouteGroup } from '@/type/navigation';
import { FOLLOW_LISTS } from '@contract/people';
import { RESUME_SECTIONS } from '@contract/resume';

const LIST_PARAM = `:list(${FOLLOW_LISTS.join('|')})`;
const SECTION_PARAM = `:section(${RESUME_SECTIONS.join('|')})`;

export const peopleRoutes: RouteGroup = {
  SearchPeople: { component: SearchPeople, path: 'people' },
  UserProfile: { component: UserProfile, path: 'people/:userId' },
  FollowList: { component: FollowList, path: `people/:userId/${LIST_PARAM}` },
  ResumeSectionList: {
    component: ResumeSectionList,
    path: `people/:ownerId/resume/${SECTION_PARAM}`,
  },
  EditProfile: { component: EditProfile, path: 'profile/edit', isForm: true },
  EditPlayerFacts: {
    component: EditPlayerFacts,
    path: 'profile/facts',
    isForm: true,
  },
  ResumeItemForm: {
    component: ResumeItemForm,
    path: `profile/resume/${SECTION_PARAM}`,
    isForm: true,
  },
  ScheduleImport: {
    component: ScheduleImport,
    path: 'profile/import',
    isForm: true,
  },
};
