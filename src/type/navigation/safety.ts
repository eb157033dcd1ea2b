export type SafetyParams = {
  BlockedPeople: undefined;
  Circle: undefined;
  Reports: undefined;
};
