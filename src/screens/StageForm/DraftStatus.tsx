import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useStyles } from './styles';
import { Button } from '../../components/ui/Button';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { IconLabel } from '../../components/ui/IconLabel';
import { SplitRow } from '../../components/ui/Stack';

export function DraftStatus({ onDiscard }: { onDiscard(): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <SplitRow>
      <IconLabel icon="checkmark-circle-outline" label={t('queue.drafts.saved')} />
      <Button
        compact
        variant="plain"
        label={t('queue.drafts.discard')}
        onPress={() => setIsConfirming(true)}
        style={styles.discardButton}
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          icon="trash-outline"
          title={t('queue.drafts.discardTitle')}
          message={t('queue.drafts.discardMessage')}
          confirmLabel={t('queue.discard.action')}
          onConfirm={() => {
            setIsConfirming(false);
            onDiscard();
          }}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </SplitRow>
  );
}
