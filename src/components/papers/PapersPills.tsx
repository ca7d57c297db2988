import { useTranslation } from 'react-i18next';

import type { CheckResult, PaperState } from '../../services/generated/api';
import type { Tone } from '../../theme';
import { Pill } from '../ui/Pill';
import { Row } from '../ui/Stack';

const RESULT_TONES: Record<CheckResult, Tone> = {
  clear: 'success',
  problem: 'danger',
  not_checked: 'neutral',
};

export function CheckResultPill({ result }: { result: CheckResult }) {
  const { t } = useTranslation();
  return (
    <Pill
      tone={RESULT_TONES[result]}
      icon={result === 'clear' ? 'checkmark' : undefined}
      label={t(`papers.results.${result}`)}
    />
  );
}

export function ReadyCountPill({ papers, isStarted }: { papers: PaperState[]; isStarted: boolean }) {
  const { t } = useTranslation();
  const readyCount = papers.filter(({ isReady }) => isReady).length;
  const incompleteTone = isStarted ? 'warning' : 'neutral';
  return (
    <Pill
      tone={readyCount === papers.length ? 'success' : incompleteTone}
      label={t('stages.progress', { done: readyCount, total: papers.length })}
    />
  );
}

export function PapersWarningPill({ warning }: { warning?: 'missing' | 'problem' | null }) {
  const { t } = useTranslation();
  return warning ? (
    <Row>
      <Pill tone={warning === 'problem' ? 'danger' : 'warning'} label={t(`papers.warnings.${warning}`)} />
    </Row>
  ) : null;
}
