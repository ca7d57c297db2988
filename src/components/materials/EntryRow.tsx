import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import type { MaterialEntryDetail, MaterialEntryKind } from '../../services/generated/api';
import type { Tone } from '../../theme';
import { joinDetails } from '../../utils/formatting';
import { formatGramsChange } from '../../utils/grams';
import { formatEntryMaterials, formatEntryTitle } from '../../utils/materialEntries';
import { NumberPlate } from '../NumberPlate';
import type { IconName } from '../ui/Icon';
import { IconRow } from '../ui/ListRow';
import { Pill } from '../ui/Pill';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

const KIND_ICONS: Record<MaterialEntryKind, { icon: IconName; tone: Tone }> = {
  recovery: { icon: 'arrow-down', tone: 'success' },
  shipment: { icon: 'arrow-up', tone: 'violet' },
  existing_stock: { icon: 'cube-outline', tone: 'info' },
  stock_count: { icon: 'calculator-outline', tone: 'info' },
};

export function EntryRow({ entry, onPress }: { entry: MaterialEntryDetail; onPress(): void }) {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const hasLargeText = useHasLargeText();
  const { icon, tone } = KIND_ICONS[entry.kind];
  const isVoided = entry.voidedAt !== null;
  const change = (
    <Text variant="smallStrong" color={isVoided ? 'neutral' : 'text'} style={isVoided && styles.voided}>
      {formatGramsChange(entry.changeGrams)}
    </Text>
  );
  return (
    <IconRow
      icon={icon}
      tone={isVoided ? 'neutral' : tone}
      title={formatEntryTitle(entry, t)}
      subtitle={joinDetails(formatEntryMaterials(entry.weights, t), dates.formatDay(entry.occurredAt))}
      badge={
        (hasLargeText || isVoided || entry.registrationNumber !== null) && (
          <Row gap="sm" style={styles.badges}>
            {hasLargeText && change}
            <NumberPlate registrationNumber={entry.registrationNumber} />
            {isVoided && <Pill tone="neutral" label={t('payments.void.status')} />}
          </Row>
        )
      }
      trailing={!hasLargeText && change}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  badges: { flexWrap: 'wrap' },
  voided: { textDecorationLine: 'line-through' },
});
