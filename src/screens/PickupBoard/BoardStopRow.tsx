import { useTranslation } from 'react-i18next';

import { useStyles } from './styles';
import { NumberPlate } from '../../components/NumberPlate';
import { PapersWarningPill } from '../../components/papers/PapersPills';
import { PickupStatusPill } from '../../components/pickups/PickupStatusPill';
import { Pill } from '../../components/ui/Pill';
import { SplitRow } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import type { BoardStop } from '../../services/generated/api';
import { formatMakeAndModel, joinDetails } from '../../utils/formatting';

/** Renders the status of `stop` or, while it is only scheduled, what its vehicle needs. */
function StopPill({ stop }: { stop: BoardStop }) {
  const { t } = useTranslation();
  if (stop.holdReason !== null) {
    return <Pill tone="danger" label={t('orders.hold.filter')} />;
  }
  return stop.status === 'scheduled' && stop.transportMethod ? (
    <Pill tone="neutral" label={t(`pickups.transportMethods.${stop.transportMethod}`)} />
  ) : (
    <PickupStatusPill pickup={stop} />
  );
}

export function BoardStopRow({ stop, onPress }: { stop: BoardStop; onPress(): void }) {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={styles.stop}>
      <SplitRow>
        <NumberPlate registrationNumber={stop.subject.registrationNumber} />
        <StopPill stop={stop} />
      </SplitRow>
      <Text variant="caption" color="neutral" numberOfLines={1}>
        {joinDetails(stop.area, formatMakeAndModel(stop.subject))}
      </Text>
      {stop.status !== 'collected' && <PapersWarningPill warning={stop.papersWarning} />}
    </Touchable>
  );
}
