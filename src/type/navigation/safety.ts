export type SafetyParams = {
  BlockedPeople: undefined;
  Circle: { minorId?: string } | undefined;
  Reports: undefined;
};
