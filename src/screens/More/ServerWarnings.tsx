import { useTranslation } from 'react-i18next';

import { findBackupProblem, findDiskProblem } from './serverProblems';
import { Notice } from '../../components/ui/Notice';
import type { ServerStatus } from '../../services/generated/api';

export function ServerWarnings({ status }: { status: ServerStatus }) {
  const { t } = useTranslation();
  return [findBackupProblem(status), findDiskProblem(status)]
    .filter(problem => problem !== null)
    .map(problem => (
      <Notice
        key={problem}
        tone="danger"
        icon="alert-circle"
        title={t(`operations.server.warnings.${problem}.title`)}
        message={t(`operations.server.warnings.${problem}.message`, { fileCount: status.missingFileCount })}
      />
    ));
}
