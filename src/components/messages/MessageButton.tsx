import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageSheet } from './MessageSheet';
import type { MessageOffer } from './types';
import { Button, type ButtonProps } from '../ui/Button';

type MessageButtonProps = MessageOffer & Partial<Omit<ButtonProps, 'onPress'>>;

/** Renders a button that opens a `MessageSheet`. Its default label names the first of `messages`. */
export function MessageButton({ recipient, messages, ...buttonProps }: MessageButtonProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        variant="secondary"
        icon="logo-whatsapp"
        label={messages[0] ? t(`messages.offers.${messages[0].kind}`) : t('common.whatsApp')}
        onPress={() => setIsSheetOpen(true)}
        {...buttonProps}
      />
      {isSheetOpen && (
        <MessageSheet recipient={recipient} messages={messages} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
