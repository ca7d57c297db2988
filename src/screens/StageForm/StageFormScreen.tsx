import { useTranslation } from 'react-i18next';

import { StageForm } from './StageForm';
import { QueryScreen } from '../../components/layout/QueryScreen';
import { useGetStageCatalogQuery, useGetVehicleQuery } from '../../services/vehiclesApi';
import type { StackScreenProps } from '../../types/navigation';

export function StageFormScreen({ route }: StackScreenProps<'StageForm'>) {
  const { t } = useTranslation();
  const { vehicleId, stage, mode } = route.params;
  const vehicleQuery = useGetVehicleQuery({ vehicleId });
  const catalogQuery = useGetStageCatalogQuery();
  const title =
    mode === 'advance'
      ? t(`stages.actions.${stage}`)
      : t('vehicles.correction.action', { stage: t(`stages.names.${stage}`) });

  return (
    <QueryScreen title={title} errorTitle={t('vehicles.detail.errorTitle')} query={vehicleQuery}>
      {vehicle => (
        <QueryScreen title={title} errorTitle={t('stages.errorTitle')} query={catalogQuery}>
          {({ stages, mediaLimits }) => {
            const definition = stages.find(candidate => candidate.stage === stage);
            return (
              definition && (
                <StageForm
                  title={title}
                  vehicle={vehicle}
                  definition={definition}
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
