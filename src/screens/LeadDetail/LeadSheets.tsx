import { useTranslation } from 'react-i18next';

import { ConvertSheet } from './ConvertSheet';
import { DeleteLeadSheet } from './DeleteLeadSheet';
import { EraseCustomerSheet } from './EraseCustomerSheet';
import { copyCustomer } from './OtherVehicles';
import { QuoteSheet } from './QuoteSheet';
import { StatusSheet } from './StatusSheet';
import type { LeadSheetName } from './types';
import { UserPickerSheet } from '../../components/UserPickerSheet';
import { LostReasonSheet } from '../../components/leads/LostReasonSheet';
import { MenuSheet } from '../../components/ui/MenuSheet';
import { useAwaitMutation } from '../../hooks/useAwaitMutation';
import { useProfile } from '../../hooks/useProfile';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import type { LeadDetail, UserSummary } from '../../services/generated/api';
import { zLeadSubject } from '../../services/generated/zod.gen';
import { useChangeLeadOwnerMutation } from '../../services/leadsApi';

interface LeadSheetsProps {
  lead: LeadDetail;
  openSheet: LeadSheetName | null;
  setOpenSheet(sheet: LeadSheetName | null): void;
}

export function LeadSheets({ lead, openSheet, setOpenSheet }: LeadSheetsProps) {
  const { t } = useTranslation();
  const { canAdminister } = useProfile().permissions;
  const navigation = useStackNavigation();
  const awaitMutation = useAwaitMutation();
  const [changeLeadOwner] = useChangeLeadOwnerMutation();
  const closeSheet = () => setOpenSheet(null);

  function assignOwner({ id: ownerId, name }: UserSummary): void {
    awaitMutation(
      changeLeadOwner({ leadId: lead.id, leadOwnerUpdate: { ownerId } }),
      t('leads.owner.changed', { name }),
    );
  }

  switch (openSheet) {
    case null:
      return null;
    case 'menu':
      return (
        <MenuSheet
          items={[
            {
              icon: 'checkbox-outline',
              title: t('tasks.add'),
              onPress: () =>
                navigation.navigate('NewTask', {
                  relatedType: 'lead',
                  relatedId: lead.id,
                  subject: zLeadSubject.parse(lead),
                }),
            },
            {
              icon: 'car-outline',
              title: t('leads.detail.addVehicle'),
              onPress: () => navigation.push('NewLead', { customer: copyCustomer(lead) }),
            },
            lead.canChangeOwner && {
              icon: 'person-outline',
              title: t('leads.owner.title'),
              onPress: () => setOpenSheet('owner'),
            },
            lead.canDelete && {
              icon: 'trash-outline',
              tone: 'danger',
              title: t('leads.delete.action'),
              onPress: () => setOpenSheet('delete'),
            },
            lead.canEraseCustomer && {
              icon: 'person-remove-outline',
              tone: 'danger',
              title: t('records.erasure.action'),
              onPress: () => setOpenSheet('erase'),
            },
            !lead.canEraseCustomer && {
              icon: 'person-remove-outline',
              title: t('records.erasure.action'),
              reason: t(canAdminister ? 'errors.customer_has_vehicle' : 'records.erasure.adminOnly'),
            },
          ]}
          onClose={closeSheet}
        />
      );
    case 'quote':
      return <QuoteSheet lead={lead} onClose={closeSheet} />;
    case 'status':
      return <StatusSheet lead={lead} onSelectLost={() => setOpenSheet('lost')} onClose={closeSheet} />;
    case 'lost':
      return <LostReasonSheet leadId={lead.id} lead={lead} onClose={closeSheet} />;
    case 'owner':
      return (
        <UserPickerSheet
          title={t('leads.owner.title')}
          selectedUserId={lead.owner.id}
          onSelect={assignOwner}
          onClose={closeSheet}
        />
      );
    case 'convert':
      return <ConvertSheet lead={lead} onClose={closeSheet} />;
    case 'erase':
      return <EraseCustomerSheet lead={lead} onClose={closeSheet} />;
    case 'delete':
      return <DeleteLeadSheet lead={lead} onClose={closeSheet} />;
  }
}
