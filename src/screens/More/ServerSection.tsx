import { useTranslation } from 'react-i18next';

import { findBackupProblem, findDiskProblem, type ServerProblem } from './serverProblems';
import type { ServerStatusQuery } from './useServerStatus';
import { ListCard } from '../../components/ui/Card';
import type { IconName } from '../../components/ui/Icon';
import { IconRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { Pill } from '../../components/ui/Pill';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import type { ServerStatus } from '../../services/generated/api';
import { formatNumber } from '../../utils/formatting';

const BYTES_PER_GIGABYTE = 1e9;

interface StatusRowProps {
  icon: IconName;
  title: string;
  /** undefined while the status loads. */
  result?: { text: string; problem: ServerProblem | null };
}

function StatusRow({ result, ...rowProps }: StatusRowProps) {
  const { t } = useTranslation();
  if (!result) {
    return <IconRow {...rowProps} tone="neutral" subtitle={t('operations.server.checking')} />;
  }
  if (result.problem) {
    const badge = <Pill tone="danger" label={t(`operations.server.states.${result.problem}`)} />;
    return <IconRow {...rowProps} tone="danger" subtitle={result.text} badge={badge} />;
  }
  const trailing = <Pill tone="success" label={t('operations.server.states.good')} />;
  return <IconRow {...rowProps} subtitle={result.text} trailing={trailing} />;
}

function StatusCard({ status }: { status?: ServerStatus }) {
  const { t } = useTranslation();
  const dates = useDateFormatter();

  function formatBackupTime({ lastBackupAt }: ServerStatus): string {
    return lastBackupAt ? dates.formatDayAndTime(lastBackupAt) : t('operations.server.never');
  }

  function formatFreeSpace({ freeDiskBytes }: ServerStatus): string {
    if (freeDiskBytes === null) {
      return t('operations.server.unknownSpace');
    }
    const gigabytes = Math.floor((10 * freeDiskBytes) / BYTES_PER_GIGABYTE) / 10;
    return t('operations.server.gigabytes', { value: formatNumber(gigabytes) });
  }

  return (
    <ListCard>
      <StatusRow
        icon="archive-outline"
        title={t('operations.server.lastBackup')}
        result={status && { text: formatBackupTime(status), problem: findBackupProblem(status) }}
      />
      <StatusRow
        icon="server-outline"
        title={t('operations.server.freeSpace')}
        result={status && { text: formatFreeSpace(status), problem: findDiskProblem(status) }}
      />
    </ListCard>
  );
}

export function ServerSection({ query }: { query: ServerStatusQuery }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  return (
    <>
      <SectionTitle title={t('operations.server.title')} />
      {query.isError ? (
        <Notice
          tone="warning"
          icon="cloud-offline-outline"
          title={t('operations.server.errorTitle')}
          message={getErrorMessage(query.error)}
          link={{ label: t('common.tryAgain'), onPress: query.refetch }}
        />
      ) : (
        <StatusCard status={query.data} />
      )}
    </>
  );
}
