import type { FollowListName } from '@contract/people';
import type { ResumeSectionName } from '@contract/resume';

export type PeopleParams = {
  UserProfile: { userId: string };
  FollowList: { userId: string; list: FollowListName };
  SearchPeople: undefined;
  EditProfile: undefined;
  EditPlayerFacts: undefined;
  ResumeSectionList: { ownerId: string; section: ResumeSectionName };
  ResumeItemForm: { section: ResumeSectionName; itemId?: string };
  ScheduleImport: undefined;
};
