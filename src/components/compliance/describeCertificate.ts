import { parseISO } from 'date-fns';
import type { TFunction } from 'i18next';

import { formatDate } from '../../utils/formatDate';
import { joinDetails } from '../../utils/formatting';

/** Returns text such as "Copy saved · Issued 6 Jan 2027". */
export function describeCertificate(
  hasCopy: boolean,
  issueDate: string | null | undefined,
  t: TFunction,
): string {
  return joinDetails(
    t(hasCopy ? 'compliance.certificates.hasCopy' : 'compliance.certificates.noCopy'),
    issueDate &&
      t('compliance.certificates.issued', { date: formatDate(parseISO(issueDate), 'dayMonthYear') }),
  );
}
