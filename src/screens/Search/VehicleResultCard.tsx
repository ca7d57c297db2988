import { useTranslation } from 'react-i18next';

import { MatchedNumberLabel } from './MatchedNumberLabel';
import { Divider } from '../../components/ui/Card';
import { IconLabel } from '../../components/ui/IconLabel';
import { SplitRow } from '../../components/ui/Stack';
import { BalancePill } from '../../components/vehicles/BalancePill';
import { VehicleCard } from '../../components/vehicles/VehicleCard';
import type { VehicleResult } from '../../services/generated/api';

/** Renders what a caller asks about a vehicle: its stage, certificate and amount due. */
export function VehicleResultCard({ vehicle, searchTerm }: { vehicle: VehicleResult; searchTerm: string }) {
  const { t } = useTranslation();
  const { balance, certificateNo } = vehicle;
  return (
    <VehicleCard vehicle={vehicle}>
      <MatchedNumberLabel matchedNumber={vehicle.matchedNumber} searchTerm={searchTerm} />
      <Divider />
      <SplitRow>
        <IconLabel
          icon="ribbon-outline"
          color={certificateNo ? 'text' : 'neutral'}
          label={certificateNo ?? t('search.noCertificate')}
        />
        {/* A vehicle counts as unpaid only from its collection, but a caller asks for the amount before. */}
        {balance && (
          <BalancePill balance={{ ...balance, isUnpaid: balance.isUnpaid || Boolean(balance.duePaise) }} />
        )}
      </SplitRow>
    </VehicleCard>
  );
}
