import { useTranslation } from 'react-i18next';

import { OrderRecordEvent } from './OrderRecordEvent';
import { RecoveredMaterials } from './RecoveredMaterials';
import { StageRecordEvent } from './StageRecordEvent';
import { mergeRecords } from './mergeRecords';
import { SubjectCard } from '../../components/SubjectCard';
import { TimelineEvent } from '../../components/TimelineEvent';
import { QueryScreen } from '../../components/layout/QueryScreen';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { Card } from '../../components/ui/Card';
import { Column } from '../../components/ui/Stack';
import { useGetVehicleQuery } from '../../services/vehiclesApi';
import type { StackScreenProps } from '../../types/navigation';

/** Renders every stage and order record, including those that a rollback or a correction has superseded. */
export function VehicleHistoryScreen({ route }: StackScreenProps<'VehicleHistory'>) {
  const { t } = useTranslation();
  const vehicleQuery = useGetVehicleQuery({ vehicleId: route.params.vehicleId });
  const title = t('vehicles.history.title');
  return (
    <QueryScreen
      title={title}
      errorTitle={t('vehicles.detail.errorTitle')}
      skeleton="record"
      query={vehicleQuery}
    >
      {vehicle => (
        <Screen title={title}>
          <ScrollBody query={vehicleQuery}>
            <SubjectCard subject={vehicle.subject} />
            <Card>
              <Column>
                {mergeRecords(vehicle).map(record =>
                  'stage' in record ? (
                    <StageRecordEvent key={record.id} record={record} />
                  ) : (
                    <OrderRecordEvent key={record.id} record={record} />
                  ),
                )}
                <TimelineEvent
                  icon="add"
                  tone="info"
                  title={t('vehicles.history.created')}
                  occurredAt={vehicle.createdAt}
                  userName={vehicle.creator.name}
                  isLast
                />
              </Column>
            </Card>
            <RecoveredMaterials vehicleId={vehicle.id} />
          </ScrollBody>
        </Screen>
      )}
    </QueryScreen>
  );
}
