import type { AccountDetail } from '../../services/generated/api';
import { toAsciiDigits } from '../../utils/numbers';

function normalizeText(text: string): string {
  return toAsciiDigits(text.normalize('NFC')).toLowerCase();
}

/** Returns whether each word of `searchText` occurs in one of the account's details. */
export function matchesSearch(account: AccountDetail, roleName: string, searchText: string): boolean {
  const details = normalizeText(
    [account.name, account.email, account.phone, roleName, account.department?.name].join(' '),
  );
  return normalizeText(searchText)
    .split(/\s+/)
    .every(word => details.includes(word));
}
