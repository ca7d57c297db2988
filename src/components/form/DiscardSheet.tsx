import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../ui/ConfirmSheet';

interface DiscardSheetProps {
  onDiscard(): void;
  onKeepEditing(): void;
}

export function DiscardSheet({ onDiscard, onKeepEditing }: DiscardSheetProps) {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      isDestructive
      icon="trash-outline"
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      onConfirm={onDiscard}
      onClose={onKeepEditing}
    />
  );
}
