import type { TFunction } from 'i18next';

import type { Option } from '@/type/option';
import { ROLES, type Role } from '@contract/enums';
import {
  BATTING_SIDES,
  THROWING_SIDES,
  type BattingSide,
  type ThrowingSide,
} from '@contract/users';

export function getRoleOptions(t: TFunction): Option<Role>[] {
  return ROLES.map(value => ({ value, label: t(`labels.role.${value}`) }));
}

export function getBattingSideOptions(t: TFunction): Option<BattingSide>[] {
  return BATTING_SIDES.map(value => ({
    value,
    label: t(`labels.battingSide.${value}`),
  }));
}

export function getThrowingSideOptions(t: TFunction): Option<ThrowingSide>[] {
  return THROWING_SIDES.map(value => ({
    value,
    label: t(`labels.throwingSide.${value}`),
  }));
}
