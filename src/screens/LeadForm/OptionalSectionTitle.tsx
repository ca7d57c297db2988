import { useTranslation } from 'react-i18next';

import { SectionTitle } from '../../components/ui/SectionTitle';
import { Text } from '../../components/ui/Text';

export function OptionalSectionTitle({ title }: { title: string }) {
  const { t } = useTranslation();
  return (
    <SectionTitle
      title={title}
      action={
        <Text variant="small" color="neutral">
          {t('common.optional')}
        </Text>
      }
    />
  );
}
