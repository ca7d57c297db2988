import type { QueueItem } from './types';
import { getTargetId, getWriteStage } from './writeProperties';
import { STAGES } from '../../utils/stages';

/** Returns whether `item` must be sent after `earlierItem`. */
export function dependsOn(item: QueueItem, earlierItem: QueueItem): boolean {
  const relatedId = item.write.type === 'createTask' ? item.write.body.relatedId : null;
  return relatedId === earlierItem.id || getTargetId(item) === getTargetId(earlierItem);
}

/** Returns the later `items` that depend on `item`, directly or through one another. */
function listDependents(items: QueueItem[], item: QueueItem): QueueItem[] {
  const chain = [item];
  for (const laterItem of items.slice(items.findIndex(({ id }) => id === item.id) + 1)) {
    if (chain.some(member => dependsOn(laterItem, member))) {
      chain.push(laterItem);
    }
  }
  return chain.slice(1);
}

/** A rejected start blocks nothing, because the server must learn of the collection that follows it. */
export function isRejectedStart({ write, rejection }: QueueItem): boolean {
  return write.type === 'startPickup' && rejection !== null;
}

export function isMove(item: QueueItem): item is QueueItem<'advanceStage'> {
  return item.write.type === 'advanceStage';
}

/** Returns whether the rejection of `item` says that the vehicle has already entered the stage of `move`. */
export function isStageReached({ rejection }: QueueItem, move: QueueItem<'advanceStage'>): boolean {
  const currentStage = rejection?.currentStage;
  return currentStage ? STAGES.indexOf(getWriteStage(move.write)) <= STAGES.indexOf(currentStage) : false;
}

/** Returns the dependents that the server would reject if `item` were never sent. */
export function listOrphanedItems(items: QueueItem[], item: QueueItem): QueueItem[] {
  const dependents = listDependents(items, item);
  if (!isMove(item)) {
    return getTargetId(item) === item.id ? dependents : [];
  }
  // A later move can follow the same move by a colleague.
  return dependents.filter(
    other => isMove(other) && (!isStageReached(item, item) || isStageReached(item, other)),
  );
}

/** A failed item, and the items that are resolved with it. */
export interface ItemGroup {
  item: QueueItem;
  linkedItems: QueueItem[];
}

export function groupFailedItems(items: QueueItem[], failedItems: QueueItem[]): ItemGroup[] {
  const groups: ItemGroup[] = [];
  const groupedItems = new Set<QueueItem>();
  for (const firstItem of failedItems) {
    if (groupedItems.has(firstItem)) {
      continue;
    }
    const members = [firstItem, ...listDependents(items, firstItem)];
    // The collection explains a rejected start too, and holds the photos.
    const item =
      members.find(member => failedItems.includes(member) && !isRejectedStart(member)) ?? firstItem;
    members.forEach(member => groupedItems.add(member));
    groups.push({ item, linkedItems: members.filter(member => member !== item) });
  }
  return groups;
}
