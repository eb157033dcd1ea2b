import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type IconName, ICONS } from '@/assets/svg';
import { type ColorName, colors } from '@/style/theme';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the enclosing control or the adjacent text carries the accessible name. */
function Icon({ name, size = 20, color = 'ink' }: IconProps): ReactElement {
  const SvgIcon = ICONS[name];
  return (
    <View aria-hidden>
      <SvgIcon width={size} height={size} color={colors[color]} />
    </View>
  );
}

export default Icon;
