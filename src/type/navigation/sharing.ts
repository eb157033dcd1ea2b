export type SharingParams = {
  /** With `minorId`, a guardian's controls for the link of a teen. */
  ShareResume: { minorId?: string } | undefined;
  CalendarFeed: undefined;
};
