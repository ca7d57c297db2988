import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useExternalApps } from '../hooks/useExternalApps';
import { sizes } from '../theme';
import { MessageButton } from './messages/MessageButton';
import type { MessageOffer } from './messages/types';
import { HeaderTiles } from './skeleton/parts';
import { Button, type ButtonProps } from './ui/Button';
import { Column, Row, SplitRow } from './ui/Stack';
import { Text } from './ui/Text';
import { getHeaderNameVariant } from '../theme/typography';

interface CustomerHeadingProps {
  name: string;
  subtitle: string;
  statusPill: ReactNode;
}

function CustomerHeading({ name, subtitle, statusPill }: CustomerHeadingProps) {
  return (
    <Column>
      <Text role="heading" variant={getHeaderNameVariant(name)} color="onGradient">
        {name}
      </Text>
      <SplitRow>
        <Text variant="small" color="onGradientMuted" selectable>
          {subtitle}
        </Text>
        {statusPill}
      </SplitRow>
    </Column>
  );
}

/** Renders the header with what a list row knows, while the customer's record loads. */
export function CustomerHeaderPreview(props: Omit<CustomerHeadingProps, 'subtitle'>) {
  const { t } = useTranslation();
  return (
    <>
      <CustomerHeading {...props} subtitle={t('common.loading')} />
      <HeaderTiles count={3} height={sizes.touchTarget} />
    </>
  );
}

interface CustomerHeaderProps {
  name: string;
  contact: { phone: string; formattedPhone: string };
  statusPill: ReactNode;
  /** The ready messages that WhatsApp offers. Without them, it opens an empty chat. */
  messageOffer?: MessageOffer;
  /** A third button, after Call and WhatsApp. */
  extraAction?: Pick<ButtonProps, 'icon' | 'label' | 'onPress'>;
  onReturnFromCall?(): void;
}

/** Renders header content of a screen about one customer. */
export function CustomerHeader({
  name,
  contact,
  statusPill,
  messageOffer,
  extraAction,
  onReturnFromCall,
}: CustomerHeaderProps) {
  const { t } = useTranslation();
  const { openDialer, openWhatsApp } = useExternalApps();
  const whatsAppProps = {
    compact: true,
    fill: true,
    variant: 'onGradient',
    icon: 'logo-whatsapp',
    label: t('common.whatsApp'),
  } as const;
  return (
    <>
      <CustomerHeading name={name} subtitle={contact.formattedPhone} statusPill={statusPill} />
      <Row gap="sm">
        <Button
          compact
          fill
          variant="onGradient"
          icon="call"
          label={t('common.call')}
          onPress={() => openDialer(contact.phone, onReturnFromCall)}
        />
        {messageOffer?.messages.length ? (
          <MessageButton {...messageOffer} {...whatsAppProps} />
        ) : (
          <Button {...whatsAppProps} onPress={() => openWhatsApp(contact.phone)} />
        )}
        {extraAction && <Button compact fill variant="onGradient" {...extraAction} />}
      </Row>
    </>
  );
}
