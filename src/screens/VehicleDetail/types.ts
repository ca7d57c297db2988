import type { VehicleDetail } from '../../services/generated/api';

export interface VehicleSheetProps {
  vehicle: VehicleDetail;
  onClose(): void;
}
