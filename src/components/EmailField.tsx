import type { ComponentProps, ReactElement } from 'react';

import TextField from '@/components/TextField';

function EmailField(props: ComponentProps<typeof TextField>): ReactElement {
  return (
    <TextField
      icon="mail"
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="send"
      {...props}
    />
  );
}

export default EmailField;
