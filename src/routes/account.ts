import AddChild from '@/pages/AddChild';
import Credits from '@/pages/Credits';
import DeleteAccount from '@/pages/DeleteAccount';
import Family from '@/pages/Family';
import FamilyMember from '@/pages/FamilyMember';
import Settings from '@/pages/Settings';
import type { RouteGroup } from '@/type/navigation';

export const accountRoutes: RouteGroup = {
  Settings: { component: Settings, path: 'settings' },
  Credits: { component: Credits, path: 'settings/credits' },
  DeleteAccount: { component: DeleteAccount, path: 'settings/delete-account' },
  Family: { component: Family, path: 'family' },
  AddChild: { component: AddChild, path: 'family/new', isForm: true },
  FamilyMember: { component: FamilyMember, path: 'family/:userId' },
};
