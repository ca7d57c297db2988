import { useTranslation } from 'react-i18next';

import { RowCard, RowSubject } from './RowCard';
import { IconLabel } from '../../components/ui/IconLabel';
import { Column } from '../../components/ui/Stack';
import { SwitchRow } from '../../components/ui/SwitchRow';
import type { DuplicateRow } from '../../services/generated/api';
import { createStylesHook, radii, spacing } from '../../theme';

interface DuplicateCardProps {
  duplicate: DuplicateRow;
  isImported: boolean;
  onChange(isImported: boolean): void;
}

export function DuplicateCard({
  duplicate: { row, match, isSameVehicle },
  isImported,
  onChange,
}: DuplicateCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <RowCard row={row}>
      <Column gap="sm" style={styles.match}>
        <IconLabel
          icon="copy-outline"
          color="warning"
          label={t(`leadImport.duplicates.${match.rowNumber === null ? 'matchesLead' : 'matchesRow'}`)}
        />
        <RowSubject row={match} />
      </Column>
      <Column style={styles.choice}>
        <SwitchRow
          title={t('leadImport.duplicates.importRow', { rowNumber: row.rowNumber })}
          subtitle={t(`leadImport.duplicates.${isSameVehicle ? 'sameVehicle' : 'otherVehicle'}`)}
          value={isImported}
          onChange={onChange}
        />
      </Column>
    </RowCard>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  match: { padding: spacing.md, borderRadius: radii.control, backgroundColor: colors.background },
  // The row's own padding replaces that of the card.
  choice: { marginVertical: -spacing.md },
}));
