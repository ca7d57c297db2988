import type { AccountDetail } from '../../services/generated/api';

export interface AccountSheetProps {
  account: AccountDetail;
  onClose(): void;
}
