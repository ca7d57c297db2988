/** The filters and orders of the server's lists, for saved rows. */

import { compareAsc, compareDesc, isAfter, isPast, subDays } from 'date-fns';

import type {
  DuplicateMatch,
  LeadDetail,
  LeadListItem,
  ListLeadsApiArg,
  ListTasksApiArg,
  ListVehiclesApiArg,
  TaskDetail,
  TaskStatus,
  TaskSummary,
  TaskView,
  UserProfile,
  VehicleDetail,
  VehicleSummary,
} from '../../services/generated/api';
import { matchesPhone } from '../../utils/phones';
import { buildRegistrationKey, matchesSubject } from '../../utils/searchMatching';

export type SavedLead = LeadListItem & Partial<LeadDetail>;
export type SavedTask = TaskSummary & Partial<TaskDetail>;
export type SavedVehicle = VehicleSummary & Partial<VehicleDetail>;

function matchesLead(
  lead: SavedLead,
  { search, status, source, ownerId, noContactDays }: ListLeadsApiArg,
): boolean {
  return (
    (!status || (status === 'open' ? lead.resolvedAt === null : lead.status === status)) &&
    (!source || lead.source === source) &&
    (!ownerId || lead.owner.id === ownerId) &&
    (!noContactDays || !isAfter(lead.lastContactAt ?? lead.createdAt, subDays(new Date(), noContactDays))) &&
    (!search || matchesSubject(search, lead, [lead.phone, lead.secondPhone]))
  );
}

function compareFollowUps(
  { nextFollowUpAt: firstTime }: SavedLead,
  { nextFollowUpAt: secondTime }: SavedLead,
): number {
  return firstTime && secondTime
    ? compareAsc(firstTime, secondTime)
    : Number(!firstTime) - Number(!secondTime);
}

export function filterLeads(leads: SavedLead[], filters: ListLeadsApiArg): SavedLead[] {
  const newestLeads = leads
    .filter(lead => matchesLead(lead, filters))
    .sort((first, second) => compareDesc(first.createdAt, second.createdAt));
  return filters.sort === 'next_follow_up' ? newestLeads.sort(compareFollowUps) : newestLeads;
}

function matchesTaskView(task: SavedTask, view: TaskView, user: UserProfile): boolean {
  const isAssignee = task.assignee.id === user.id;
  // A list's row has no creator. A user without the Team view has a colleague's row only by delegating it.
  const isCreator =
    task.creator === undefined ? !user.permissions.canViewTeamTasks : task.creator?.id === user.id;
  return { mine: isAssignee, delegated: isCreator && !isAssignee, team: true }[view];
}

export function filterTasks(
  tasks: SavedTask[],
  { view = 'mine', status, assigneeId, overdue }: ListTasksApiArg,
  user: UserProfile,
): SavedTask[] {
  const statuses: TaskStatus[] = status ? [status] : ['open', 'in_progress'];
  const compareTimes = status === 'done' || status === 'cancelled' ? compareDesc : compareAsc;
  return tasks
    .filter(task => statuses.includes(task.status) && matchesTaskView(task, view, user))
    .filter(task => !assigneeId || task.assignee.id === assigneeId)
    .filter(task => !overdue || isPast(task.dueAt))
    .sort((first, second) => compareTimes(first.dueAt, second.dueAt));
}

function matchesVehicle(vehicle: SavedVehicle, filters: ListVehiclesApiArg): boolean {
  const isCancelled = vehicle.cancelledAt !== null;
  const numbers = [vehicle.chassisNo, vehicle.engineNo, vehicle.certificateNo];
  return (
    (!filters.stage || (vehicle.stage === filters.stage && !isCancelled)) &&
    (!filters.inProcess || (vehicle.stage !== 'closed' && !isCancelled)) &&
    (!filters.overdue || vehicle.isOverdue) &&
    (!filters.unpaid || Boolean(vehicle.balance?.isUnpaid)) &&
    (!filters.held || (vehicle.holdReason !== null && !isCancelled)) &&
    (!filters.cancelled || isCancelled) &&
    (!filters.search ||
      matchesSubject(filters.search, vehicle.subject, [vehicle.customerContact?.phone], numbers))
  );
}

export function filterVehicles(vehicles: SavedVehicle[], filters: ListVehiclesApiArg): SavedVehicle[] {
  const isWorkQueue = filters.overdue || filters.unpaid || (filters.stage && filters.stage !== 'closed');
  const compareTimes = isWorkQueue ? compareAsc : compareDesc;
  return vehicles
    .filter(vehicle => matchesVehicle(vehicle, filters))
    .sort((first, second) => compareTimes(first.stageEnteredAt, second.stageEnteredAt));
}

/** Returns the newest of `leads` that the server's duplicate check would report for `value`. */
export function findDuplicate(
  leads: SavedLead[],
  matchedField: DuplicateMatch['matchedField'],
  value: string,
): DuplicateMatch | undefined {
  const key = buildRegistrationKey(value);
  const isMatch = (lead: SavedLead) =>
    matchedField === 'phone'
      ? lead.resolvedAt === null && [lead.phone, lead.secondPhone].some(phone => matchesPhone(phone, value))
      : key !== null && lead.status !== 'lost' && buildRegistrationKey(lead.registrationNumber) === key;
  const [lead] = filterLeads(leads.filter(isMatch), {});
  return lead && { matchedField, lead, ownerName: lead.owner.name, vehicleId: lead.vehicleId ?? null };
}
