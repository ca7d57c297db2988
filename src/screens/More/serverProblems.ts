import type { ServerStatus } from '../../services/generated/api';

export type ServerProblem = 'noBackup' | 'overdueBackup' | 'missingFiles' | 'noStorage' | 'lowDisk';

export function findBackupProblem(status: ServerStatus): ServerProblem | null {
  if (status.isBackupOverdue) {
    return status.lastBackupAt ? 'overdueBackup' : 'noBackup';
  }
  return status.missingFileCount > 0 ? 'missingFiles' : null;
}

export function findDiskProblem(status: ServerStatus): ServerProblem | null {
  if (status.freeDiskBytes === null) {
    return 'noStorage';
  }
  return status.isDiskLow ? 'lowDisk' : null;
}
