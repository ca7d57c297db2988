import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CheckResultPill, PapersWarningPill, ReadyCountPill } from './PapersPills';
import { useProfile } from '../../hooks/useProfile';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import type { PapersDetail } from '../../services/generated/api';
import { joinDetails } from '../../utils/formatting';
import { Card, Divider, ListCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconLabel } from '../ui/IconLabel';
import { IconRow } from '../ui/ListRow';
import { Column, Row, SplitRow } from '../ui/Stack';
import { Text } from '../ui/Text';
import { LabelledValue } from '../vehicles/LabelledValue';

interface PapersCardProps {
  leadId: string;
  /** Absent if the papers are untouched, or hidden from the user. */
  papers?: PapersDetail | null;
}

/** Renders a row that opens the papers of a lead, or their list for a user who cannot open them. */
export function PapersCard({ leadId, papers }: PapersCardProps) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { canEditPapers } = useProfile().permissions;
  if (!canEditPapers) {
    return papers && <PapersList papers={papers} />;
  }
  const hasProblem = papers?.checks.some(({ result }) => result === 'problem');
  return (
    <ListCard>
      <IconRow
        icon="document-text-outline"
        title={t('papers.title')}
        subtitle={
          papers
            ? joinDetails(
                papers.sellerType && t(`papers.sellers.${papers.sellerType}`),
                papers.registeredOwnerName,
              )
            : t('papers.untouched')
        }
        badge={hasProblem && <PapersWarningPill warning="problem" />}
        trailing={
          <>
            {papers && (
              <ReadyCountPill papers={papers.requiredPapers} isStarted={papers.missingPapers.length > 0} />
            )}
            <Icon name="chevron-forward" size={18} />
          </>
        }
        onPress={() => navigation.navigate('Papers', { leadId })}
      />
    </ListCard>
  );
}

function PapersList({ papers }: { papers: PapersDetail }) {
  const { t } = useTranslation();
  const { checks, missingPapers, registeredOwnerName, requiredPapers, sellerType } = papers;
  return (
    <Card>
      <Row gap="sm">
        <Text role="heading" variant="bodyStrong" style={styles.fill}>
          {t('papers.title')}
        </Text>
        <ReadyCountPill papers={requiredPapers} isStarted={missingPapers.length > 0} />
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
