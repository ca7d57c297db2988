import { useTranslation } from 'react-i18next';

import { Notice } from '../ui/Notice';

/** Renders nothing unless a former agent of the pickup has reported the collection. */
export function ReportedCollectionNotice({ name }: { name: string | null }) {
  const { t } = useTranslation();

  return name === null ? null : (
    <Notice
      tone="warning"
      icon="warning"
      title={t('pickups.reported.title', { name })}
      message={t('pickups.reported.message')}
    />
  );
}
