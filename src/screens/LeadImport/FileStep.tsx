import { useTranslation } from 'react-i18next';

import { StepScreen } from './StepScreen';
import type { FileError } from './useImportFile';
import { ScrollBody } from '../../components/layout/ScrollBody';
import type { ButtonProps } from '../../components/ui/Button';
import { ListCard } from '../../components/ui/Card';
import { IconRow } from '../../components/ui/ListRow';
import { StateMessage } from '../../components/ui/StateMessage';
import { MAX_IMPORT_FILE_BYTES } from '../../services/leadImportApi';
import { toMegabytes } from '../../utils/numbers';

const HINTS = [
  { name: 'rows', icon: 'car-outline' },
  { name: 'preview', icon: 'eye-outline' },
  { name: 'duplicates', icon: 'copy-outline' },
] as const;

function ImportHints() {
  const { t } = useTranslation();
  return (
    <>
      <StateMessage
        compact
        icon="document-attach-outline"
        title={t('leadImport.file.title')}
        message={t('leadImport.file.message', { megabytes: toMegabytes(MAX_IMPORT_FILE_BYTES) })}
      />
      <ListCard>
        {HINTS.map(({ name, icon }) => (
          <IconRow
            key={name}
            icon={icon}
            title={t(`leadImport.file.${name}Title`)}
            subtitle={t(`leadImport.file.${name}Hint`)}
          />
        ))}
      </ListCard>
    </>
  );
}

function FileErrorMessage({ error: { message, isRetryable } }: { error: FileError }) {
  const { t } = useTranslation();
  return isRetryable ? (
    <StateMessage
      icon="cloud-offline-outline"
      title={t('leadImport.file.uploadErrorTitle')}
      message={message}
    />
  ) : (
    <StateMessage
      icon="alert-circle-outline"
      tone="danger"
      title={t('leadImport.file.errorTitle')}
      message={message}
    />
  );
}

interface FileStepProps {
  error?: FileError;
  isBusy: boolean;
  onPick(): void;
  onRetry(): void;
}

export function FileStep({ error, isBusy, onPick, onRetry }: FileStepProps) {
  const { t } = useTranslation();
  const pickLabel = t(error ? 'leadImport.file.chooseAnother' : 'leadImport.file.choose');
  const action: ButtonProps = error?.isRetryable
    ? { label: t('common.tryAgain'), icon: 'refresh', isBusy, onPress: onRetry }
    : { label: pickLabel, icon: 'folder-open-outline', isBusy, onPress: onPick };
  return (
    <StepScreen step="file" action={action}>
      <ScrollBody>{error ? <FileErrorMessage error={error} /> : <ImportHints />}</ScrollBody>
    </StepScreen>
  );
}
