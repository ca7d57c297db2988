import { useTranslation } from 'react-i18next';

import { ItemActions } from './ItemActions';
import { ItemStatus } from './ItemStatus';
import { formatItemTitle } from './formatItemTitle';
import { useStyles } from './styles';
import { describeFileCounts } from '../../components/sendQueue/describeUnsentWork';
import { IconLabel } from '../../components/ui/IconLabel';
import { Column, SplitRow } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { isRejectedStart } from '../../redux/sendQueue/dependencies';
import type { QueueItem } from '../../redux/sendQueue/types';
import { getAttachments } from '../../redux/sendQueue/writeProperties';
import { joinDetails } from '../../utils/formatting';

/** Renders the items that are resolved together with a failed one, inside its card. */
export function LinkedItems({ items }: { items: QueueItem[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column gap="md" style={styles.linkedItems}>
      <Text variant="smallStrong" color="neutral">
        {t('offline.linked.title')}
      </Text>
      {items.map(item => (
        <SplitRow key={item.id} role="group" aria-label={formatItemTitle(item, t)}>
          <Column style={styles.status}>
            <Text variant="smallStrong">
              {joinDetails(formatItemTitle(item, t), ...describeFileCounts(getAttachments(item.write), t))}
            </Text>
            {isRejectedStart(item) ? (
              <IconLabel icon="link-outline" label={t('offline.linked.rejectedStart')} />
            ) : (
              <ItemStatus item={item} />
            )}
          </Column>
          {!isRejectedStart(item) && <ItemActions inline item={item} />}
        </SplitRow>
      ))}
    </Column>
  );
}
