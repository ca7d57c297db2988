import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { HoldSheet } from './HoldSheets';
import { ProblemNotice } from '../../components/papers/PapersNotice';
import type { VehicleDetail } from '../../services/generated/api';

/** Renders the problems that the checks found. Compliance and managers can hold the vehicle from it. */
export function VehicleProblemNotice({ vehicle }: { vehicle: VehicleDetail }) {
  const { t } = useTranslation();
  const [isHoldSheetOpen, setIsHoldSheetOpen] = useState(false);
  const holdLink = { label: t('orders.hold.action'), onPress: () => setIsHoldSheetOpen(true) };
  return (
    <>
      {!vehicle.cancelledAt && (
        <ProblemNotice papers={vehicle.papers} link={vehicle.canHold ? holdLink : undefined} />
      )}
      {isHoldSheetOpen && <HoldSheet vehicle={vehicle} onClose={() => setIsHoldSheetOpen(false)} />}
    </>
  );
}
