import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './ui/Button';
import { ConfirmSheet } from './ui/ConfirmSheet';

interface DeleteButtonProps {
  confirmationTitle: string;
  confirmationMessage: string;
  isDeleting: boolean;
  onDelete(): void;
}

/** Calls `onDelete` after a confirmation. */
export function DeleteButton({
  confirmationTitle,
  confirmationMessage,
  isDeleting,
  onDelete,
}: DeleteButtonProps) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="danger"
        icon="trash-outline"
        label={t('common.delete')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          icon="trash-outline"
          title={confirmationTitle}
          message={confirmationMessage}
          confirmLabel={t('common.delete')}
          isBusy={isDeleting}
          onConfirm={onDelete}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
