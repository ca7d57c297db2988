import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { StateMessage, type StateMessageProps } from './StateMessage';
import { useAnnouncement } from '../../hooks/useAnnouncement';

interface ConfirmSheetProps extends Pick<StateMessageProps, 'icon' | 'title' | 'message'> {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  onConfirm(): void;
  onClose(): void;
}

export function ConfirmSheet({
  confirmLabel,
  cancelLabel,
  isDestructive,
  isBusy,
  onConfirm,
  onClose,
  ...messageProps
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  const tone = isDestructive ? 'danger' : 'primary';
  useAnnouncement(messageProps.title);
  return (
    <Sheet onClose={onClose}>
      <StateMessage compact tone={tone} {...messageProps} />
      <Button label={confirmLabel} variant={tone} isBusy={isBusy} onPress={onConfirm} />
      <Button label={cancelLabel ?? t('common.cancel')} variant="neutral" onPress={onClose} />
    </Sheet>
  );
}
