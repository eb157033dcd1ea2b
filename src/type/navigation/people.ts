export type PeopleParams = {
  UserProfile: { userId: string };
  SearchPeople: undefined;
  ScheduleImport: undefined;
};
