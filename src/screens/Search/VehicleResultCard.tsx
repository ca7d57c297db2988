import { useTranslation } from 'react-i18next';

import { MatchedNumberLabel } from './MatchedNumberLabel';
import type { DisplayedResults } from './useSearchResults';
import { Divider } from '../../components/ui/Card';
import { IconLabel } from '../../components/ui/IconLabel';
import { SplitRow } from '../../components/ui/Stack';
import { BalancePill } from '../../components/vehicles/BalancePill';
import { VehicleCard } from '../../components/vehicles/VehicleCard';

interface VehicleResultCardProps {
  vehicle: DisplayedResults['vehicles'][number];
  searchTerm: string;
}

/** Renders what a caller asks about a vehicle: its stage, certificate and amount due. */
export function VehicleResultCard({ vehicle, searchTerm }: VehicleResultCardProps) {
  const { t } = useTranslation();
  const { balance, certificateNo } = vehicle;
  return (
    <VehicleCard vehicle={vehicle}>
      <MatchedNumberLabel matchedNumber={vehicle.matchedNumber} searchTerm={searchTerm} />
      <Divider />
      <SplitRow>
        {certificateNo !== undefined && (
          <IconLabel
            icon="ribbon-outline"
            color={certificateNo ? 'text' : 'neutral'}
            label={certificateNo ?? t('search.noCertificate')}
          />
        )}
        {/* A vehicle counts as unpaid only from its collection, but a caller asks for the amount before. */}
        {balance && (
          <BalancePill balance={{ ...balance, isUnpaid: balance.isUnpaid || Boolean(balance.duePaise) }} />
        )}
      </SplitRow>
    </VehicleCard>
  );
}
