import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import IconButton from '@/components/IconButton';
import ReportSheet from '@/components/safety/ReportSheet';
import type { ColorName } from '@/style/theme';
import type { ReportTarget } from '@contract/safety';

interface ReportButtonProps extends ReportTarget {
  color?: ColorName;
}

function ReportButton({ color, ...target }: ReportButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="flag"
        color={color}
        label={t(`safety.report.title.${target.targetKind}`)}
        onPress={() => setIsOpen(true)}
      />
      <ReportSheet
        {...target}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

export default ReportButton;
