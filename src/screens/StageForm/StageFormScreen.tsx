import { useTranslation } from 'react-i18next';

import { StageForm } from './StageForm';
import { applyVehicleRequirements } from './stageDraft';
import { QueryScreen } from '../../components/layout/QueryScreen';
import { useUnsentWorkQuery } from '../../hooks/useUnsentWorkQuery';
import { useGetStageCatalogQuery, useGetVehicleQuery } from '../../services/vehiclesApi';
import type { StackScreenProps } from '../../types/navigation';

export function StageFormScreen({ route }: StackScreenProps<'StageForm'>) {
  const { t } = useTranslation();
  const { vehicleId, stage, mode } = route.params;
  const vehicleQuery = useGetVehicleQuery({ vehicleId });
  const catalogQuery = useGetStageCatalogQuery();
  const unsentWorkQuery = useUnsentWorkQuery();
  const title =
    mode === 'advance'
      ? t(`stages.actions.${stage}`)
      : t('vehicles.correction.action', { stage: t(`stages.names.${stage}`) });

  // A form that opened before the drafts had loaded would overwrite its stored draft.
  if (!unsentWorkQuery.currentData) {
    return (
      <QueryScreen
        title={title}
        errorTitle={t('queue.errorTitle')}
        skeleton="checklist"
        query={unsentWorkQuery}
      >
        {() => null}
      </QueryScreen>
    );
  }
  return (
    <QueryScreen
      title={title}
      errorTitle={t('vehicles.detail.errorTitle')}
      skeleton="checklist"
      query={vehicleQuery}
    >
      {vehicle => (
        <QueryScreen
          title={title}
          errorTitle={t('stages.errorTitle')}
          skeleton="checklist"
          query={catalogQuery}
        >
          {({ stages, mediaLimits }) => {
            const definition = stages.find(candidate => candidate.stage === stage);
            return (
              definition && (
                <StageForm
                  title={title}
                  vehicle={vehicle}
                  definition={applyVehicleRequirements(definition, vehicle)}
                  mediaLimits={mediaLimits}
                  mode={mode}
                />
              )
            );
          }}
        </QueryScreen>
      )}
    </QueryScreen>
  );
}
