export type AccountParams = {
  Settings: undefined;
  Family: undefined;
  DeleteAccount: undefined;
};
