import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import RadioGroup from '@/components/RadioGroup';
import { useFamily } from '@/hooks/family';
import type { OwnUser } from '@contract/users';

interface ChildFieldProps {
  user: OwnUser;
  /** Null offers the user themselves. */
  value: string | null;
  onChange: (childId: string | null) => void;
  error?: string;
}

/** Whom an availability post offers. Only parents are asked. */
function ChildField({
  user,
  ...fieldProps
}: ChildFieldProps): ReactElement | null {
  const { t } = useTranslation();
  const children =
    useFamily().data?.children.filter(child => child.isManaged) ?? [];

  if (
    user.managerId !== null ||
    (children.length === 0 && user.role !== 'parent')
  ) {
    return null;
  }
  const childOptions = children.map(child => ({
    value: child.id,
    label: child.displayName,
  }));
  const options = [
    ...childOptions,
    { value: null, label: t('events.form.myself') },
  ];
  return (
    <RadioGroup
      label={t('events.form.whoIsAvailable')}
      options={options}
      {...fieldProps}
    />
  );
}

export default memo(ChildField);
