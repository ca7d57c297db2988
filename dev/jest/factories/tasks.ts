import { v4 as generateUuid } from 'uuid';

import { buildUserReference } from './users';
import type { CommentDetail, Home, TaskDetail } from '../../../src/services/generated/api';

export function buildTask(overrides: Partial<TaskDetail> = {}): TaskDetail {
  return {
    id: generateUuid(),
    kind: 'manual',
    title: 'Refuel the tow truck',
    description: '',
    assignee: buildUserReference(),
    creator: buildUserReference('Vikram Sethi'),
    dueAt: '2026-06-15T17:00:00+05:30',
    priority: 'normal',
    status: 'open',
    doneAt: null,
    erasedAt: null,
    isAgentUnavailable: false,
    createdAt: new Date().toISOString(),
    relatedType: 'none',
    relatedId: null,
    pickupId: null,
    subject: null,
    comments: [],
    changes: [],
    revision: 0,
    canReopen: false,
    canOpenRelated: false,
    canOpenPickup: false,
    canStart: true,
    canComplete: true,
    canEdit: true,
    ...overrides,
  };
}

export function buildComment(overrides: Partial<CommentDetail> = {}): CommentDetail {
  const text = overrides.text ?? 'The pump is closed';
  return {
    id: generateUuid(),
    taskId: generateUuid(),
    user: buildUserReference('Kavita Rao'),
    text,
    segments: [{ text, userId: null }],
    mentions: [],
    createdAt: new Date().toISOString(),
    editedAt: null,
    erasedAt: null,
    hasUnreadMention: false,
    canEdit: true,
    ...overrides,
  };
}

export function buildHome(overrides: Partial<Home> = {}): Home {
  return {
    sectionOrder: ['followUps', 'tasks', 'mentions', 'vehicles'],
    counts: { pickups: 0, followUps: 0, vehicles: 0, tasks: 0, teamTasks: 0, mentions: 0 },
    vehicleQueue: 'unbooked',
    dayFigures: null,
    pickupProgress: null,
    pickups: [],
    finishedPickups: [],
    followUps: [],
    vehicles: [],
    tasks: [],
    teamTasks: [],
    mentions: [],
    holdReasons: {},
    ...overrides,
  };
}
