import { VehicleHeader } from './VehicleHeader';
import type { Preview } from '../../components/layout/QueryScreen';
import { Card } from '../../components/ui/Card';
import { HoldNotice } from '../../components/vehicles/HoldNotice';
import { StageSummary } from '../../components/vehicles/StageSummary';
import { useAppSelector } from '../../redux/hooks';
import { selectListedVehicle } from '../../redux/listedRows';

export function useVehiclePreview(vehicleId: string, isLoaded: boolean): Preview | undefined {
  const vehicle = useAppSelector(state => (isLoaded ? undefined : selectListedVehicle(state, vehicleId)));
  return (
    vehicle && {
      header: <VehicleHeader vehicle={vehicle} />,
      body: (
        <>
          <HoldNotice vehicleId={vehicleId} holdReason={vehicle.holdReason} stage={vehicle.stage} />
          <Card>
            <StageSummary vehicle={vehicle} />
          </Card>
        </>
      ),
    }
  );
}
