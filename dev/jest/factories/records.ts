import { buildProfile } from './users';
import type { ExportedFile, UserProfile } from '../../../src/services/generated/api';

export function buildComplianceProfile(): UserProfile {
  const profile = buildProfile({ role: 'compliance' });
  return { ...profile, permissions: { ...profile.permissions, canExportRecords: true } };
}

export function buildExportedFile(): ExportedFile {
  return { fileName: 'Records.pdf', mediaType: 'application/pdf', contentBase64: 'JVBERg==' };
}
