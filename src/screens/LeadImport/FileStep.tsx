import { useTranslation } from 'react-i18next';

import { StepScreen } from './StepScreen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { ListCard } from '../../components/ui/Card';
import { IconCircle } from '../../components/ui/IconCircle';
import { ListRow } from '../../components/ui/ListRow';
import { StateMessage } from '../../components/ui/StateMessage';

const HINTS = [
  { name: 'rows', icon: 'car-outline' },
  { name: 'preview', icon: 'eye-outline' },
  { name: 'duplicates', icon: 'copy-outline' },
] as const;

interface FileStepProps {
  errorMessage?: string;
  isBusy: boolean;
  onPick(): void;
}

export function FileStep({ errorMessage, isBusy, onPick }: FileStepProps) {
  const { t } = useTranslation();
  const label = t(errorMessage ? 'leadImport.file.chooseAnother' : 'leadImport.file.choose');
  return (
    <StepScreen step="file" action={{ label, icon: 'folder-open-outline', isBusy, onPress: onPick }}>
      <ScrollBody>
        {errorMessage ? (
          <StateMessage
            icon="alert-circle-outline"
            tone="danger"
            title={t('leadImport.file.errorTitle')}
            message={errorMessage}
          />
        ) : (
          <>
            <StateMessage
              compact
              icon="document-attach-outline"
              title={t('leadImport.file.title')}
              message={t('leadImport.file.message')}
            />
            <ListCard>
              {HINTS.map(({ name, icon }) => (
                <ListRow
                  key={name}
                  leading={<IconCircle icon={icon} size={36} />}
                  title={t(`leadImport.file.${name}Title`)}
                  subtitle={t(`leadImport.file.${name}Hint`)}
                />
              ))}
            </ListCard>
          </>
        )}
      </ScrollBody>
    </StepScreen>
  );
}
