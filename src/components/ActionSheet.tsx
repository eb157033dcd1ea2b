import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/assets/svg';
import ListRow from '@/components/ListRow';
import Sheet, { type SheetControlProps } from '@/components/Sheet';

export interface SheetAction {
  label: string;
  icon: IconName;
  onPress: () => void;
  description?: string;
  isDestructive?: boolean;
}

interface ActionSheetProps extends SheetControlProps {
  title: string;
  actions: readonly SheetAction[];
}

/** A menu. Choosing an action closes the sheet. */
function ActionSheet({
  title,
  isOpen,
  onClose,
  actions,
}: ActionSheetProps): ReactElement {
  return (
    <Sheet title={title} isOpen={isOpen} onClose={onClose}>
      <View>
        {actions.map((action, index) => (
          <ListRow
            key={action.label}
            title={action.label}
            subtitle={action.description}
            icon={action.icon}
            isDestructive={action.isDestructive}
            hasChevron={false}
            hasDivider={index < actions.length - 1}
            onPress={() => {
              onClose();
              action.onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

export default ActionSheet;
