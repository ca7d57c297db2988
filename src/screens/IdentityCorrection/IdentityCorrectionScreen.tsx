import { useTranslation } from 'react-i18next';

import { IdentityCorrectionForm } from './IdentityCorrectionForm';
import { QueryScreen } from '../../components/layout/QueryScreen';
import { useGetVehicleQuery } from '../../services/vehiclesApi';
import type { StackScreenProps } from '../../types/navigation';

export function IdentityCorrectionScreen({ route }: StackScreenProps<'IdentityCorrection'>) {
  const { t } = useTranslation();
  const vehicleQuery = useGetVehicleQuery({ vehicleId: route.params.vehicleId });

  return (
    <QueryScreen
      title={t('vehicles.identity.action')}
      errorTitle={t('vehicles.detail.errorTitle')}
      query={vehicleQuery}
    >
      {vehicle => <IdentityCorrectionForm vehicle={vehicle} />}
    </QueryScreen>
  );
}
