export type SharingParams = {
  ShareResume: undefined;
  CalendarFeed: undefined;
};
