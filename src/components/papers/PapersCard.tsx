import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CheckResultPill, ReadyCountPill } from './PapersPills';
import { useProfile } from '../../hooks/useProfile';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import type { PapersDetail } from '../../services/generated/api';
import { Card, Divider, ListCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconLabel } from '../ui/IconLabel';
import { MenuRow } from '../ui/ListRow';
import { Column, Row, SplitRow } from '../ui/Stack';
import { Text } from '../ui/Text';
import { LabelledValue } from '../vehicles/LabelledValue';

interface PapersCardProps {
  leadId: string;
  /** Absent if the papers are untouched, or hidden from the user. */
  papers?: PapersDetail | null;
}

/** Renders the papers of a lead, on the lead, its vehicle and its pickup. */
export function PapersCard({ leadId, papers }: PapersCardProps) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { canEditPapers } = useProfile().permissions;
  const openPapers = () => navigation.navigate('Papers', { leadId });

  if (!papers) {
    return canEditPapers ? (
      <ListCard>
        <MenuRow
          icon="document-text-outline"
          title={t('papers.title')}
          subtitle={t('papers.untouched')}
          onPress={openPapers}
        />
      </ListCard>
    ) : null;
  }
  const { checks, missingPapers, registeredOwnerName, requiredPapers, sellerType } = papers;
  return (
    <Card onPress={canEditPapers ? openPapers : undefined}>
      <Row gap="sm">
        <Text role="heading" variant="bodyStrong" style={styles.fill}>
          {t('papers.title')}
        </Text>
        <ReadyCountPill papers={requiredPapers} isStarted={missingPapers.length > 0} />
        {canEditPapers && <Icon name="chevron-forward" size={18} />}
      </Row>
      <Column gap="xs">
        <LabelledValue label={t('papers.seller')} value={sellerType && t(`papers.sellers.${sellerType}`)} />
        <LabelledValue label={t('papers.registeredOwner')} value={registeredOwnerName} />
        {requiredPapers.map(({ paper, isReady }) => (
          <Row
            key={paper}
            accessible
            aria-label={`${t(`papers.names.${paper}`)}: ${t(isReady ? 'papers.ready' : 'papers.notReady')}`}
          >
            <IconLabel
              icon={isReady ? 'checkmark-circle' : 'ellipse-outline'}
              color={isReady ? 'success' : 'neutral'}
              label={t(`papers.names.${paper}`)}
            />
          </Row>
        ))}
      </Column>
      {checks.some(({ result }) => result !== 'not_checked') && (
        <>
          <Divider />
          <Column gap="xs">
            {checks.map(({ check, result }) => (
              <SplitRow key={check}>
                <Text variant="small">{t(`papers.checks.${check}`)}</Text>
                <CheckResultPill result={result} />
              </SplitRow>
            ))}
          </Column>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
