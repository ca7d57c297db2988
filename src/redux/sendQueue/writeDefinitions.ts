import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';

import { i18n } from '../../i18n';
import { type CacheTag, TASK_AND_HOME_TAGS } from '../../services/baseApi';
import type * as api from '../../services/generated/api';
import { leadsApi } from '../../services/leadsApi';
import { materialsApi } from '../../services/materialsApi';
import type { Attachment } from '../../services/mediaUpload';
import { pickupsApi } from '../../services/pickupsApi';
import { tasksApi } from '../../services/tasksApi';
import { vehiclesApi } from '../../services/vehiclesApi';
import { formatEntryTitle, formatMaterialWeights } from '../../utils/materialEntries';

/** The fields that `sendWrite` adds to each request body. */
interface WriteMetadata {
  id: string;
  ageMs: number;
}

type Body<RequestBody> = Omit<RequestBody, keyof WriteMetadata | 'mediaIds'>;

/** These values are stored on the phone, so changing one needs a migration in `storage.ts`. */
interface WritePayloads {
  createLead: { body: Body<api.LeadCreate> };
  changeLeadStatus: { leadId: string; body: Body<api.LeadStatusUpdate> };
  logInteraction: { leadId: string; body: Body<api.InteractionCreate> };
  startPickup: { pickupId: string; vehicleId: string; body: Body<api.PickupStart> };
  failPickup: { pickupId: string; vehicleId: string; body: Body<api.PickupFailure> };
  advanceStage: {
    vehicleId: string;
    attachments: Attachment[];
    /** Photos of an earlier stage that are also this stage's evidence. */
    reusedMediaIds?: string[];
    body: Body<api.StageMove>;
  };
  correctStage: { vehicleId: string; attachments: Attachment[]; body: Body<api.StageCorrection> };
  addEvidence: { vehicleId: string; attachments: Attachment[]; body: Body<api.EvidenceAdditionCreate> };
  setYardPosition: { vehicleId: string; body: Body<api.YardPositionUpdate> };
  createMaterialEntry: {
    /** That of `body.vehicleId`, for the form that edits a rejected entry. */
    registrationNumber: string | null;
    slip: Attachment | null;
    body: Omit<Body<api.MaterialEntryCreate>, 'slipMediaId'>;
  };
  createTask: { body: Body<api.TaskCreate> };
  startTask: { taskId: string; body?: Body<api.TaskTransition> };
  completeTask: { taskId: string; body?: Body<api.TaskTransition> };
  addComment: { taskId: string; body: Body<api.CommentCreate> };
}

export type WriteType = keyof WritePayloads;

/** A user action that does not depend on the server's response, and can therefore be sent later. */
export type QueueableWrite<Type extends WriteType = WriteType> = {
  [Key in Type]: { type: Key } & WritePayloads[Key];
}[Type];

/** The customer or task that a queue item or a draft is about. */
export interface WriteSubject {
  name: string;
  registrationNumber: string | null;
}

interface Mutation {
  unwrap(): Promise<unknown>;
  reset(): void;
}

interface WriteDefinition {
  /** The id of the lead, vehicle or task that the write changes, or the subject of the one that it creates. */
  target: { id: string } | WriteSubject;
  /** The typed text, which the user may want to copy before discarding the write. */
  freeText: (string | null | undefined)[];
  /** The queries that display the write only after a refetch. A vehicle or pickup comes with the response. */
  displayTags: CacheTag[];
  createMutation(metadata: WriteMetadata): ThunkAction<Mutation, unknown, unknown, UnknownAction>;
}

const { createLead, changeLeadStatus, logInteraction } = leadsApi.endpoints;
const { startPickup, failPickup } = pickupsApi.endpoints;
const { advanceStage, correctStage, addEvidence, setYardPosition } = vehiclesApi.endpoints;
const { createMaterialEntry } = materialsApi.endpoints;
const { createTask, startTask, completeTask, addComment } = tasksApi.endpoints;

function listIds(attachments: Attachment[]): string[] {
  return attachments.map(attachment => attachment.id);
}

function listStageTexts({
  handover,
  note,
}: Pick<api.StageMove, 'handover' | 'note'>): WriteDefinition['freeText'] {
  return [handover?.handedOverBy, handover?.priceReduction?.reason, note];
}

const WRITE_DEFINITIONS: { [Type in WriteType]: (write: QueueableWrite<Type>) => WriteDefinition } = {
  createLead: ({ body }) => ({
    target: { name: body.customerName, registrationNumber: body.registrationNumber || null },
    freeText: [body.phone, body.notes],
    displayTags: ['LeadList'],
    createMutation: metadata => createLead.initiate({ leadCreate: { ...body, ...metadata } }),
  }),
  changeLeadStatus: ({ leadId, body }) => ({
    target: { id: leadId },
    freeText: [body.lostReason],
    displayTags: [{ type: 'Lead', id: leadId }, ...TASK_AND_HOME_TAGS],
    createMutation: metadata =>
      changeLeadStatus.initiate({ leadId, leadStatusUpdate: { ...body, ...metadata } }),
  }),
  logInteraction: ({ leadId, body }) => ({
    target: { id: leadId },
    freeText: [body.note],
    displayTags: [{ type: 'Lead', id: leadId }, ...TASK_AND_HOME_TAGS],
    createMutation: metadata =>
      logInteraction.initiate({ leadId, interactionCreate: { ...body, ...metadata } }),
  }),
  startPickup: ({ pickupId, vehicleId, body }) => ({
    target: { id: vehicleId },
    freeText: [],
    displayTags: [],
    createMutation: metadata => startPickup.initiate({ pickupId, pickupStart: { ...body, ...metadata } }),
  }),
  failPickup: ({ pickupId, vehicleId, body }) => ({
    target: { id: vehicleId },
    freeText: [body.reason],
    displayTags: [],
    createMutation: metadata => failPickup.initiate({ pickupId, pickupFailure: { ...body, ...metadata } }),
  }),
  advanceStage: ({ vehicleId, attachments, reusedMediaIds = [], body }) => ({
    target: { id: vehicleId },
    freeText: listStageTexts(body),
    displayTags: [],
    createMutation: metadata =>
      advanceStage.initiate({
        vehicleId,
        stageMove: { ...body, ...metadata, mediaIds: [...reusedMediaIds, ...listIds(attachments)] },
      }),
  }),
  correctStage: ({ vehicleId, attachments, body }) => ({
    target: { id: vehicleId },
    freeText: [body.reason],
    displayTags: [],
    createMutation: metadata =>
      correctStage.initiate({
        vehicleId,
        stageCorrection: { ...body, ...metadata, mediaIds: listIds(attachments) },
      }),
  }),
  addEvidence: ({ vehicleId, attachments, body }) => ({
    target: { id: vehicleId },
    freeText: listStageTexts(body),
    displayTags: [],
    createMutation: metadata =>
      addEvidence.initiate({
        vehicleId,
        evidenceAdditionCreate: { ...body, ...metadata, mediaIds: listIds(attachments) },
      }),
  }),
  setYardPosition: ({ vehicleId, body }) => ({
    target: { id: vehicleId },
    freeText: [body.yardPosition],
    displayTags: [],
    createMutation: metadata =>
      setYardPosition.initiate({ vehicleId, yardPositionUpdate: { ...body, ...metadata } }),
  }),
  createMaterialEntry: ({ slip, body }) => ({
    // An entry for a vehicle must follow the queued move that receives it at the yard.
    target: body.vehicleId
      ? { id: body.vehicleId }
      : { name: formatEntryTitle(body, i18n.t), registrationNumber: null },
    freeText: [formatMaterialWeights(body.weights), body.note],
    displayTags: ['Materials'],
    createMutation: metadata =>
      createMaterialEntry.initiate({ materialEntryCreate: { ...body, ...metadata, slipMediaId: slip?.id } }),
  }),
  createTask: ({ body }) => ({
    target: { name: body.title, registrationNumber: null },
    freeText: [body.description],
    displayTags: ['TaskList'],
    createMutation: metadata => createTask.initiate({ taskCreate: { ...body, ...metadata } }),
  }),
  startTask: ({ taskId, body }) => ({
    target: { id: taskId },
    freeText: [],
    displayTags: [{ type: 'Task', id: taskId }, 'TaskList', 'Home'],
    createMutation: metadata => startTask.initiate({ taskId, taskTransition: { ...body, ...metadata } }),
  }),
  completeTask: ({ taskId, body }) => ({
    target: { id: taskId },
    freeText: [],
    displayTags: [{ type: 'Task', id: taskId }, 'TaskList', 'Home'],
    createMutation: metadata => completeTask.initiate({ taskId, taskTransition: { ...body, ...metadata } }),
  }),
  addComment: ({ taskId, body }) => ({
    target: { id: taskId },
    freeText: [body.text],
    displayTags: [{ type: 'Task', id: taskId }],
    createMutation: metadata => addComment.initiate({ taskId, commentCreate: { ...body, ...metadata } }),
  }),
};

export function getWriteDefinition<Type extends WriteType>(write: QueueableWrite<Type>): WriteDefinition {
  return WRITE_DEFINITIONS[write.type](write);
}
