import { addHours } from 'date-fns';

import type { QueueItem } from './types';
import { getTargetId } from './writeProperties';
import type { FollowUpRuleDetail, LeadListItem, Outcome } from '../../services/generated/api';

/** The fields of a lead that its queued writes change. */
export type LeadProgress = Pick<
  LeadListItem,
  'id' | 'status' | 'nextFollowUpAt' | 'resolvedAt' | 'lastOutcome' | 'lastOutcomeAt' | 'lastContactAt'
>;

/** Returns the follow-up time of the active rule for `outcome`. A null outcome selects a new lead's rule. */
export function addRuleDelay(
  rules: FollowUpRuleDetail[],
  outcome: Outcome | null,
  startTime: Date | number,
): string | null {
  const rule = rules.find(({ onOutcome, active }) => active && onOutcome === outcome);
  return rule ? addHours(startTime, rule.delayHours).toISOString() : null;
}

export function isLeadWrite({ write }: QueueItem): boolean {
  return write.type === 'createLead' || write.type === 'logInteraction' || write.type === 'changeLeadStatus';
}

/** Returns the leads whose status or follow-up `item` may change. A call may cover other `savedLeads`. */
export function listAffectedLeadIds(item: QueueItem, savedLeads: LeadListItem[]): string[] {
  if (!isLeadWrite(item)) {
    return [];
  }
  const { write } = item;
  const leadId = getTargetId(item);
  const isShared =
    write.type === 'logInteraction' && write.body.coversOtherLeads && write.body.outcome !== 'not_interested';
  const sharedPhone = isShared && savedLeads.find(({ id }) => id === leadId)?.phone;
  return [leadId, ...savedLeads.filter(({ phone }) => phone === sharedPhone).map(({ id }) => id)];
}

function getChanges(
  lead: LeadProgress,
  { write, submittedAtMs }: QueueItem,
  rules: FollowUpRuleDetail[],
): Partial<LeadProgress> {
  const isOpen = lead.resolvedAt === null;
  const opening = { resolvedAt: null, nextFollowUpAt: addRuleDelay(rules, null, submittedAtMs) };
  if (write.type === 'createLead') {
    return opening;
  }
  if (write.type === 'changeLeadStatus') {
    const { status } = write.body;
    if (status === 'lost') {
      return { status, nextFollowUpAt: null, resolvedAt: new Date(submittedAtMs).toISOString() };
    }
    return isOpen ? { status } : { status, ...opening };
  }
  if (write.type === 'logInteraction' && write.body.outcome && isOpen) {
    const { outcome, callbackAt } = write.body;
    const isFirstContact = lead.status === 'new' && (outcome === 'reached' || outcome === 'callback');
    const occurredAt = new Date(submittedAtMs).toISOString();
    return {
      status: isFirstContact ? 'contacted' : lead.status,
      lastOutcome: outcome,
      lastOutcomeAt: occurredAt,
      lastContactAt: outcome === 'no_answer' ? lead.lastContactAt : occurredAt,
      nextFollowUpAt: callbackAt ?? addRuleDelay(rules, outcome, submittedAtMs),
    };
  }
  return {};
}

/** Returns a function that gives a lead the values that it will have once the server accepts `items`. */
export function createLeadProjector(
  items: QueueItem[],
  rules: FollowUpRuleDetail[],
  savedLeads: LeadListItem[],
) {
  const effects = items.map(item => ({ item, leadIds: listAffectedLeadIds(item, savedLeads) }));
  return <Lead extends LeadProgress>(lead: Lead): Lead =>
    effects
      .filter(({ leadIds }) => leadIds.includes(lead.id))
      .reduce((current, { item }) => ({ ...current, ...getChanges(current, item, rules) }), lead);
}
