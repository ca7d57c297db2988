import { useTranslation } from 'react-i18next';

import { useStackNavigation } from '../../hooks/useStackNavigation';
import type { PapersDetail } from '../../services/generated/api';
import { Notice } from '../ui/Notice';

interface PapersNoticeProps {
  leadId: string;
  papers?: PapersDetail | null;
}

/** Renders the warnings of a booking. Untouched papers warn of nothing. */
export function PapersNotice({ leadId, papers }: PapersNoticeProps) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const link = { label: t('papers.open'), onPress: () => navigation.navigate('Papers', { leadId }) };
  return (
    <>
      <ProblemNotice papers={papers} link={link} />
      {papers && papers.missingPapers.length > 0 && (
        <Notice
          tone="warning"
          icon="document-text"
          title={t('papers.warnings.missing')}
          message={papers.missingPapers.map(paper => t(`papers.names.${paper}`)).join(', ')}
          link={link}
        />
      )}
    </>
  );
}

interface ProblemNoticeProps extends Pick<PapersNoticeProps, 'papers'> {
  link?: { label: string; onPress(): void };
}

export function ProblemNotice({ papers, link }: ProblemNoticeProps) {
  const { t } = useTranslation();
  return papers?.problems.length ? (
    <Notice
      tone="danger"
      icon="alert-circle"
      title={t('papers.warnings.problem')}
      message={papers.problems.map(check => t(`papers.checks.${check}`)).join(', ')}
      link={link}
    />
  ) : null;
}
