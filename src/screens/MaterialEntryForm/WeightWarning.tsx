import { skipToken } from '@reduxjs/toolkit/query';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type EntryControl, parseTypedWeights } from './entrySchema';
import { usePeriod } from '../../components/reports/PeriodSwitch';
import { Notice } from '../../components/ui/Notice';
import type { MaterialEntryKind } from '../../services/generated/api';
import { useGetMaterialSummaryQuery } from '../../services/materialsApi';
import { useGetVehicleQuery } from '../../services/vehiclesApi';
import { formatGrams, toGrams } from '../../utils/grams';
import { formatMaterialWeights, sumWeightGrams } from '../../utils/materialEntries';

// The footer shares the screen with the keyboard and the focused field.
const NOTICE_PROPS = { isAnnounced: true, tone: 'warning', icon: 'warning', maxMessageLines: 2 } as const;

/** Renders a warning if the weights exceed the stock or the vehicle. Neither prevents saving. */
export function WeightWarning({ control, kind }: { control: EntryControl; kind: MaterialEntryKind }) {
  const { t } = useTranslation();
  const [texts, vehicle] = useWatch({ control, name: ['weights', 'vehicle'] });
  const { range } = usePeriod('thisMonth');
  const { data: summary } = useGetMaterialSummaryQuery(kind === 'shipment' ? range : skipToken);
  const { currentData: vehicleDetail } = useGetVehicleQuery(vehicle ? { vehicleId: vehicle.id } : skipToken);
  const weights = parseTypedWeights(kind, texts);

  const exceededStocks = weights.flatMap(({ material, weightGrams }) => {
    const stockGrams = summary?.materials.find(flow => flow.material === material)?.closingGrams;
    return stockGrams !== undefined && weightGrams > stockGrams
      ? [{ material, weightGrams: stockGrams }]
      : [];
  });
  if (exceededStocks.length > 0) {
    return (
      <Notice
        {...NOTICE_PROPS}
        title={t('materials.form.overStock')}
        message={formatMaterialWeights(exceededStocks)}
      />
    );
  }

  const vehicleKg = vehicleDetail?.evidence.find(({ stage }) => stage === 'received_at_yard')?.values
    .weightKg;
  return vehicleKg && sumWeightGrams(weights) > toGrams(vehicleKg) ? (
    <Notice
      {...NOTICE_PROPS}
      title={t('materials.form.overVehicle')}
      message={formatGrams(toGrams(vehicleKg))}
    />
  ) : null;
}
