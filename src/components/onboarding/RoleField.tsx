import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/assets/svg';
import FieldFrame from '@/components/FieldFrame';
import Tile from '@/components/Tile';
import { spacing } from '@/style/theme';
import type { Role } from '@contract/enums';

const ROLE_ROWS: Role[][] = [
  ['player', 'parent'],
  ['coach', 'team', 'instructor'],
];
const ROLE_ICONS: Record<Role, IconName> = {
  player: 'bats',
  coach: 'clipboard-list',
  team: 'shirt',
  instructor: 'graduation-cap',
  parent: 'users-round',
};

interface RoleFieldProps {
  value: Role;
  error?: string;
  onChange: (role: Role) => void;
}

function RoleField({ value, error, onChange }: RoleFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FieldFrame
      label={t('onboarding.role')}
      hint={t('onboarding.adultRoles')}
      error={error}>
      <View
        role="radiogroup"
        aria-label={t('onboarding.role')}
        style={styles.rows}>
        {ROLE_ROWS.map(roles => (
          <View key={roles[0]} style={styles.row}>
            {roles.map(role => (
              <Tile
                key={role}
                label={t(`labels.role.${role}`)}
                icon={ROLE_ICONS[role]}
                isSelected={role === value}
                onPress={() => onChange(role)}
                style={styles.tile}
              />
            ))}
          </View>
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexGrow: 1, minWidth: '30%' },
});

export default RoleField;
