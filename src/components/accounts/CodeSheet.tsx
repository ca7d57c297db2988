import { useTranslation } from 'react-i18next';

import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useToast } from '../../hooks/useToast';
import { usePlatform } from '../../platform/PlatformContext';
import type { CodeDelivery } from '../../services/generated/api';
import { createStylesHook, radii, spacing } from '../../theme';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

interface CodeSheetProps {
  delivery: CodeDelivery;
  onClose(): void;
}

const MAIL_NOTICES = {
  sent: { tone: 'success', icon: 'checkmark-circle' },
  failed: { tone: 'warning', icon: 'warning' },
  not_configured: { tone: 'info', icon: 'information-circle' },
} as const;

export function CodeSheet({ delivery, onClose }: CodeSheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dateFormatter = useDateFormatter();
  const showToast = useToast();
  const { textSharing } = usePlatform();
  const { code, purpose, mailStatus } = delivery;
  const { name, email } = delivery.account;

  function shareCode(): void {
    textSharing
      .shareText(t(`admin.code.messages.${purpose}`, { name, email, code }))
      .catch(() => showToast({ type: 'error', text: t('common.noAppFound') }));
  }

  return (
    <Sheet
      opensShareSheet
      title={t(`admin.code.titles.${purpose}`, { name })}
      onClose={onClose}
      footer={
        <Row gap="md">
          <Button fill variant="secondary" label={t('common.done')} onPress={onClose} />
          <Button fill icon="share-social-outline" label={t('admin.code.share')} onPress={shareCode} />
        </Row>
      }
    >
      <Column gap="xs" style={styles.codeBox}>
        <Text selectable variant="title" color="primary" style={styles.code}>
          {code}
        </Text>
        <Text variant="small" color="neutral">
          {t('admin.code.expires', { time: dateFormatter.formatDayAndTime(delivery.expiresAt) })}
        </Text>
      </Column>
      <Notice
        {...MAIL_NOTICES[mailStatus]}
        title={t(`admin.code.mailTitles.${mailStatus}`, { name, email })}
        message={t('admin.code.shownOnce')}
      />
    </Sheet>
  );
}

const useStyles = createStylesHook(({ tints }) => ({
  codeBox: {
    alignItems: 'center',
    paddingVertical: spacing.xl,
    borderRadius: radii.card,
    backgroundColor: tints.primary,
  },
  code: { letterSpacing: 1.5, textAlign: 'center' },
}));
