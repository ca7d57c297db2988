import { useTranslation } from 'react-i18next';

import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useAppSelector } from '../../redux/hooks';
import { selectDrafts } from '../../redux/sendQueue/unsentWorkSlice';
import { joinDetails } from '../../utils/formatting';
import { Notice } from '../ui/Notice';

/** Renders links to the user's unfinished checklists: those of `vehicleId`, or all. */
export function DraftNotices({ vehicleId }: { vehicleId?: string }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return useAppSelector(selectDrafts)
    .filter(draft => !vehicleId || draft.vehicleId === vehicleId)
    .map(({ stage, mode, ...draft }) => (
      <Notice
        key={`${draft.vehicleId}.${stage}.${mode}`}
        tone="info"
        icon="create-outline"
        title={t('queue.drafts.noticeTitle')}
        message={joinDetails(t(`stages.names.${stage}`), !vehicleId && draft.subject.name)}
        link={{
          label: t('queue.drafts.continue'),
          onPress: () => navigation.navigate('StageForm', { vehicleId: draft.vehicleId, stage, mode }),
        }}
      />
    ));
}
