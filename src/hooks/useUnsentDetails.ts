import { useState } from 'react';
import { shallowEqual } from 'react-redux';

import { usePendingItems } from './usePendingItems';
import { useProfile } from './useProfile';
import { useSavedResponse } from './useSavedResponse';
import { useAppSelector } from '../redux/hooks';
import { findTargetSubject } from '../redux/sendQueue/findSubject';
import { createLeadProjector } from '../redux/sendQueue/leadProgress';
import type { QueueItem } from '../redux/sendQueue/types';
import { buildUnsentLead, buildUnsentTask } from '../redux/sendQueue/unsentDetails';
import { selectQueueItems } from '../redux/sendQueue/unsentWorkSlice';
import type { LeadDetail, LeadListItem, TaskDetail } from '../services/generated/api';
import { useGetLeadQuery } from '../services/leadsApi';
import { useGetTaskQuery } from '../services/tasksApi';

interface DetailQuery<Detail> {
  currentData?: Detail;
  error?: unknown;
  isFetching: boolean;
  refetch(): unknown;
}

/** Returns the queued or rejected item that creates `itemId`, also after the server has accepted it. */
function useCreationItem<Type extends 'createLead' | 'createTask'>(type: Type, itemId: string) {
  const queuedItem = useAppSelector(state =>
    selectQueueItems(state).find(
      (item): item is QueueItem<Type> => item.id === itemId && item.write.type === type,
    ),
  );
  const [lastItem, setLastItem] = useState(queuedItem);
  if (queuedItem && queuedItem !== lastItem) {
    setLastItem(queuedItem);
  }
  return { item: queuedItem ?? lastItem, isUnsent: queuedItem !== undefined };
}

function addUnsentDetail<Detail>(
  query: DetailQuery<Detail>,
  isUnsent: boolean,
  unsentDetail?: Detail,
): DetailQuery<Detail> {
  if (isUnsent) {
    return { currentData: unsentDetail, isFetching: false, refetch: () => undefined };
  }
  // A loading state between the two would close an open sheet, with its input.
  return query.error ? query : { ...query, currentData: query.currentData ?? unsentDetail };
}

/** Returns a function that applies the queued writes to a lead. */
export function useLeadProjector(savedLeads: LeadListItem[] = []) {
  const items = usePendingItems(['createLead', 'logInteraction', 'changeLeadStatus']);
  return createLeadProjector(items, useSavedResponse('listFollowUpRules') ?? [], savedLeads);
}

/** Returns the leads that are waiting to be sent. */
export function useUnsentLeads(): LeadDetail[] {
  const owner = useProfile();
  const projectLead = useLeadProjector();
  return usePendingItems(['createLead']).map(item => projectLead(buildUnsentLead(item, owner)));
}

/** Returns the query of a lead that is on the server, or still in the send queue. */
export function useLeadDetail(leadId: string): DetailQuery<LeadDetail> {
  const owner = useProfile();
  const projectLead = useLeadProjector();
  const { item, isUnsent } = useCreationItem('createLead', leadId);
  const leadQuery = useGetLeadQuery({ leadId }, { skip: isUnsent });
  const query = addUnsentDetail(leadQuery, isUnsent, item && buildUnsentLead(item, owner));
  const lead = query.currentData;
  // The screen marks a queued status as pending by itself.
  return { ...query, currentData: lead && { ...lead, nextFollowUpAt: projectLead(lead).nextFollowUpAt } };
}

/** Returns the query of a task that is on the server, or still in the send queue. */
export function useTaskDetail(taskId: string): DetailQuery<TaskDetail> {
  const creator = useProfile();
  const users = useSavedResponse('listUsers') ?? [];
  const { item, isUnsent } = useCreationItem('createTask', taskId);
  const relatedId = item?.write.body.relatedId;
  const relatedSubject = useAppSelector(
    state => (relatedId ? findTargetSubject(state, relatedId) : undefined),
    shallowEqual,
  );
  const taskQuery = useGetTaskQuery({ taskId }, { skip: isUnsent });
  return addUnsentDetail(
    taskQuery,
    isUnsent,
    item && buildUnsentTask(item, { creator, users, relatedSubject }),
  );
}
