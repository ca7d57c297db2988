import { useTranslation } from 'react-i18next';

import { joinDetails } from '../../utils/formatting';
import { Pill } from '../ui/Pill';

/** Marks something that the server has not confirmed, such as the status `label`. */
export function PendingPill({ label }: { label?: string }) {
  const { t } = useTranslation();
  return <Pill tone="warning" icon="cloud-upload-outline" label={joinDetails(label, t('queue.pending'))} />;
}
