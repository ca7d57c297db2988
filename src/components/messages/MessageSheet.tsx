import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LogMessageActions } from './LogMessageActions';
import { composeMessage } from './composeMessage';
import type { MessageOffer } from './types';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useExternalApps } from '../../hooks/useExternalApps';
import { useLanguage } from '../../hooks/useLanguage';
import { useProfile } from '../../hooks/useProfile';
import { LANGUAGE_NAMES, LANGUAGES } from '../../i18n/languages';
import { createStylesHook, radii, spacing } from '../../theme';
import { TYPOGRAPHY_BY_LANGUAGE } from '../../theme/typography';
import { Button } from '../ui/Button';
import { ChipGroup } from '../ui/ChipGroup';
import { Sheet } from '../ui/Sheet';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

interface MessageSheetProps extends MessageOffer {
  onClose(): void;
}

/** Opens WhatsApp or SMS with one of `messages`, then offers to log it. Only the user knows if it was sent. */
export function MessageSheet({ recipient, messages, onClose }: MessageSheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const sender = useProfile();
  const dates = useDateFormatter();
  const { openSms, openWhatsApp } = useExternalApps();
  const [language, setLanguage] = useState(useLanguage().language);
  const [kind, setKind] = useState(messages[0]?.kind);
  const [hasOpenedApp, setHasOpenedApp] = useState(false);
  const message = messages.find(readyMessage => readyMessage.kind === kind);
  const text = message && composeMessage(message, { recipient, sender, language, dates });

  const preview = text ? (
    <View style={styles.bubble}>
      <Text selectable style={TYPOGRAPHY_BY_LANGUAGE[language].body}>
        {text}
      </Text>
    </View>
  ) : null;

  if (hasOpenedApp) {
    return (
      <Sheet
        title={t('messages.log.title')}
        onClose={onClose}
        footer={
          <LogMessageActions
            leadId={recipient.leadId}
            messageKind={kind}
            onNotSent={() => setHasOpenedApp(false)}
            onLogged={onClose}
          />
        }
      >
        <Text color="neutral">{t('messages.log.hint')}</Text>
        {preview}
      </Sheet>
    );
  }
  return (
    <Sheet
      title={t('messages.title', { name: recipient.subject.customerName })}
      onClose={onClose}
      footer={
        <Row gap="md">
          <Button
            fill
            variant="secondary"
            icon="chatbubble-outline"
            label={t('messages.sms')}
            onPress={async () => setHasOpenedApp(await openSms(recipient.phone, text))}
          />
          <Button
            fill
            icon="logo-whatsapp"
            label={t('messages.openWhatsApp')}
            onPress={async () => setHasOpenedApp(await openWhatsApp(recipient.phone, text))}
          />
        </Row>
      }
    >
      <ChipGroup
        label={t('interactions.types.message')}
        options={[
          ...messages.map(({ kind: value }) => ({ value, label: t(`messages.kinds.${value}`) })),
          { value: undefined, label: t('messages.blank') },
        ]}
        value={message?.kind}
        onChange={setKind}
      />
      {message ? (
        <ChipGroup
          layout="grid"
          label={t('messages.language')}
          options={LANGUAGES.map(value => ({ value, label: LANGUAGE_NAMES[value] }))}
          value={language}
          onChange={setLanguage}
        />
      ) : (
        <Text color="neutral">{t('messages.blankHint')}</Text>
      )}
      {preview}
    </Sheet>
  );
}

const useStyles = createStylesHook(({ tints }) => ({
  bubble: {
    padding: spacing.lg,
    borderRadius: radii.control,
    borderBottomRightRadius: spacing.xs,
    backgroundColor: tints.success,
  },
}));
