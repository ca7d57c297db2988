import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EditEvidenceSheet } from './EditEvidenceSheet';
import { useSubmitEdit } from './useSubmitEdit';
import { FormSheet } from '../../components/form/FormSheet';
import { ReasonSheet } from '../../components/form/ReasonSheet';
import { InteractionFormSheet } from '../../components/interactions/InteractionFormSheet';
import { buildUnsentInteraction } from '../../components/interactions/useTimelineInteractions';
import { useProfile } from '../../hooks/useProfile';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { getDraftKey, isChecklistItem, isEditable } from '../../redux/sendQueue/editedChecklists';
import type { QueueItem, WriteResult } from '../../redux/sendQueue/types';
import type { QueueableWrite } from '../../redux/sendQueue/writeDefinitions';
import type { CommentFields } from '../../services/generated/api';
import { CommentInput } from '../TaskDetail/CommentInput';
import { useCommentDraft } from '../TaskDetail/useCommentDraft';
import { YardPositionFormSheet } from '../VehicleDetail/YardPositionSheet';

interface CommentSheetProps {
  comment: CommentFields;
  onSubmit(fields: CommentFields): Promise<unknown>;
  onClose(): void;
}

function CommentSheet({ comment, onSubmit, onClose }: CommentSheetProps) {
  const { t } = useTranslation();
  const draft = useCommentDraft(comment);
  const { isDirty, isSubmitting } = draft.form.formState;
  return (
    <FormSheet
      title={t('tasks.comments.edit')}
      submitLabel={t('common.save')}
      formState={{ isDirty, isSubmitting }}
      onSubmit={draft.form.handleSubmit(onSubmit)}
      onClose={onClose}
    >
      <CommentInput draft={draft} />
    </FormSheet>
  );
}

interface ItemEditor {
  /** Absent if the item has no form, or if no edit can make the server accept it. */
  openEditor?(): void;
  editorSheet: ReactNode;
}

/** Reopens the form of a rejected item, with its values. The caller must render `editorSheet`. */
export function useItemEditor(item: QueueItem): ItemEditor {
  const { t } = useTranslation();
  const user = useProfile();
  const navigation = useStackNavigation();
  const submitEdit = useSubmitEdit(item);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const onClose = () => setIsSheetOpen(false);
  const { write } = item;

  async function saveWrite(editedWrite: QueueableWrite): Promise<WriteResult> {
    const result = await submitEdit(editedWrite);
    setIsSheetOpen(result.status === 'rejected');
    return result;
  }

  function renderReasonSheet(
    title: string,
    defaultReason: string,
    buildWrite: (reason: string) => QueueableWrite,
  ) {
    const sheetProps = { title, defaultReason, onClose, submitLabel: t('common.save') };
    return <ReasonSheet {...sheetProps} onSubmit={reason => saveWrite(buildWrite(reason))} />;
  }

  function renderSheet(): ReactNode {
    switch (write.type) {
      case 'logInteraction':
        return (
          <InteractionFormSheet
            interaction={buildUnsentInteraction({ ...item, write }, user)}
            hasOtherOpenLeads={write.body.coversOtherLeads}
            defaultCoversOtherLeads={write.body.coversOtherLeads}
            onSubmit={fields =>
              saveWrite({ ...write, body: { ...fields, messageKind: write.body.messageKind } })
            }
            onClose={onClose}
          />
        );
      case 'addComment':
        return (
          <CommentSheet
            comment={write.body}
            onSubmit={body => saveWrite({ ...write, body })}
            onClose={onClose}
          />
        );
      case 'changeLeadStatus':
        return write.body.lostReason
          ? renderReasonSheet(t('leads.status.lostTitle'), write.body.lostReason, lostReason => ({
              ...write,
              body: { ...write.body, lostReason },
            }))
          : null;
      case 'failPickup':
        return renderReasonSheet(t('pickups.failure.title'), write.body.reason, reason => ({
          ...write,
          body: { ...write.body, reason },
        }));
      case 'setYardPosition':
        return (
          <YardPositionFormSheet
            defaultPosition={write.body.yardPosition}
            onSubmit={body => saveWrite({ ...write, body })}
            onClose={onClose}
          />
        );
      case 'addEvidence':
        return <EditEvidenceSheet write={write} onSubmit={saveWrite} onClose={onClose} />;
      default:
        return null;
    }
  }

  const sheet = renderSheet();

  function findOpener(): ItemEditor['openEditor'] {
    if (isChecklistItem(item)) {
      return () => navigation.navigate('StageForm', getDraftKey(item));
    }
    if (['createLead', 'createTask', 'createMaterialEntry'].includes(write.type)) {
      return () => navigation.navigate('EditQueueItem', { itemId: item.id });
    }
    return sheet ? () => setIsSheetOpen(true) : undefined;
  }

  return { openEditor: isEditable(item) ? findOpener() : undefined, editorSheet: isSheetOpen && sheet };
}
