import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useExternalApps } from '../hooks/useExternalApps';
import { Button, type ButtonProps } from './ui/Button';
import { Column, Row } from './ui/Stack';
import { Text } from './ui/Text';

interface CustomerHeaderProps {
  name: string;
  contact: { phone: string; formattedPhone: string };
  statusPill: ReactNode;
  /** A third button, after Call and WhatsApp. */
  extraAction?: Pick<ButtonProps, 'icon' | 'label' | 'onPress'>;
  onReturnFromCall?(): void;
}

/** Header content of a screen about one customer. */
export function CustomerHeader({
  name,
  contact,
  statusPill,
  extraAction,
  onReturnFromCall,
}: CustomerHeaderProps) {
  const { t } = useTranslation();
  const { openDialer, openWhatsApp } = useExternalApps();
  return (
    <>
      <Row gap="md">
        <Column fill>
          <Text role="heading" variant="title" color="onGradient" numberOfLines={3}>
            {name}
          </Text>
          <Text variant="small" color="onGradientMuted" selectable>
            {contact.formattedPhone}
          </Text>
        </Column>
        {statusPill}
      </Row>
      <Row gap="sm">
        <Button
          compact
          fill
          variant="onGradient"
          icon="call"
          label={t('common.call')}
          onPress={() => openDialer(contact.phone, onReturnFromCall)}
        />
        <Button
          compact
          fill
          variant="onGradient"
          icon="logo-whatsapp"
          label={t('common.whatsApp')}
          onPress={() => openWhatsApp(contact.phone)}
        />
        {extraAction && <Button compact fill variant="onGradient" {...extraAction} />}
      </Row>
    </>
  );
}
