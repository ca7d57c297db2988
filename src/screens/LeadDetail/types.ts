import type { LeadDetail } from '../../services/generated/api';

export type LeadSheetName = 'menu' | 'quote' | 'status' | 'lost' | 'owner' | 'convert' | 'delete' | 'erase';

export interface LeadSheetProps {
  lead: LeadDetail;
  onClose(): void;
}
