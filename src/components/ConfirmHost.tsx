import type { ReactElement } from 'react';

import ConfirmDialog from '@/components/ConfirmDialog';
import { useConfirmationStore } from '@/stores/confirmation';

/** Shows the question that `useConfirm` asks. Mounted once, at the root. */
function ConfirmHost(): ReactElement | null {
  const { pending, answerConfirmation } = useConfirmationStore();

  if (!pending) {
    return null;
  }
  return (
    <ConfirmDialog
      {...pending}
      isOpen
      onClose={() => answerConfirmation(false)}
      onConfirm={() => answerConfirmation(true)}
    />
  );
}

export default ConfirmHost;
