export type AccountParams = {
  Settings: undefined;
  Credits: undefined;
  Family: undefined;
  FamilyMember: { userId: string };
  AddChild: undefined;
  DeleteAccount: undefined;
};
