/** Finds the seeded items that scenes open, and adds those that the demo seed lacks. */

import type { AxiosInstance } from 'axios';
import { addHours, subHours } from 'date-fns';
import { randomUUID } from 'node:crypto';

import { SCENE_TIME } from './constants';
import {
  DEVANAGARI_NAME,
  LONG_ADDRESS,
  LONG_NAME,
  LONG_NOTE,
  LONG_REFERENCE,
  LONG_STAFF_NAME,
  LONG_TITLE,
} from './longText';
import { TestServer } from '../../e2e/support/TestServer';
import {
  bookPickup,
  convertLead,
  createLead,
  createVehicle,
  uploadSample,
} from '../../e2e/support/factories';
import type { LeadCreate, TaskSummary, VehicleSummary } from '../../src/services/generated/api';
import { zMetric, zRole } from '../../src/services/generated/zod.gen';
import { STAGES } from '../../src/utils/stages';

export type SceneData = Awaited<ReturnType<typeof createSceneData>>;

const LONG_FIELDS: Partial<LeadCreate> = {
  make: 'Mahindra and Mahindra',
  model: 'Scorpio Getaway SLE 2.6 CRDe 4WD',
  year: 2007,
  fuel: 'diesel',
  address: LONG_ADDRESS,
  notes: LONG_NOTE,
  quotedPricePaise: 987_654_300,
};

/** Gives the customer a phone and a registration that are unique to `digit`. */
function buildLeadFields(digit: number, customerName: string): Partial<LeadCreate> {
  return { customerName, phone: `971110000${digit}`, registrationNumber: `DL 12 CAW 880${digit}` };
}

async function buildRecord<Key extends string, Value>(
  keys: readonly Key[],
  fetchValue: (key: Key) => Promise<Value>,
): Promise<Record<Key, Value>> {
  return Object.fromEntries(await Promise.all(keys.map(async key => [key, await fetchValue(key)])));
}

async function postWrite(client: AxiosInstance, url: string, fields: object): Promise<string> {
  const id = randomUUID();
  await client.post(url, { id, ...fields });
  return id;
}

async function findItemId<Item extends { id: string }>(
  client: AxiosInstance,
  url: string,
  predicate: (item: Item) => boolean = () => true,
): Promise<string> {
  const item = (await client.get<{ items: Item[] }>(url)).data.items.find(predicate);
  if (!item) {
    throw new Error(`The demo seed has no matching item at url=${url}`);
  }
  return item.id;
}

async function findSeededItems(admin: AxiosInstance) {
  return {
    vehicleIdsByStage: await buildRecord(STAGES, stage =>
      findItemId<VehicleSummary>(
        admin,
        `/vehicles?stage=${stage}`,
        item => !item.holdReason && !item.isOverdue,
      ),
    ),
    heldVehicleId: await findItemId(admin, '/vehicles?held=true'),
    overdueVehicleId: await findItemId(admin, '/vehicles?overdue=true'),
    interestedLeadId: await findItemId(admin, '/leads?status=interested'),
    convertedLeadId: await findItemId(admin, '/leads?status=converted'),
    lostLeadId: await findItemId(admin, '/leads?status=lost'),
    manualTaskId: await findItemId<TaskSummary>(admin, '/tasks?view=team', task => task.kind === 'manual'),
    automaticTaskId: await findItemId<TaskSummary>(admin, '/tasks?view=team', task => task.kind === 'pickup'),
    doneTaskId: await findItemId(admin, '/tasks?view=team&status=done'),
  };
}

async function createOrders(server: TestServer) {
  const manager = await server.createClient('manager');
  const agent = await server.createClient('agent');
  const createBookedVehicle = (digit: number, customerName: string) =>
    createVehicle(server, 'pickup_scheduled', {
      ...buildLeadFields(digit, customerName),
      quotedPricePaise: 1_850_000,
    });

  const unbooked = await convertLead(server, (await createLead(server, buildLeadFields(0, 'Geeta Rani'))).id);
  const booked = await createBookedVehicle(1, 'Rakesh Sharma');
  const started = await createBookedVehicle(2, DEVANAGARI_NAME);
  const location = { lat: 28.63, lng: 77.12, accuracyMeters: 10 };
  await postWrite(agent, `/pickups/${started.pickupId}/start`, { location });
  const failed = await createBookedVehicle(3, 'Asha Verma');
  await postWrite(agent, `/pickups/${failed.pickupId}/failure`, { reason: 'Customer not available' });
  const cancelled = await createBookedVehicle(4, 'Mohan Lal');
  await postWrite(manager, `/vehicles/${cancelled.id}/cancel`, { reason: 'Sold elsewhere' });

  const longLead = await createLead(server, { ...buildLeadFields(5, LONG_NAME), ...LONG_FIELDS });
  const long = await convertLead(server, longLead.id);
  await postWrite(agent, `/pickups/${(await bookPickup(server, long.id)).id}/failure`, { reason: LONG_NOTE });
  long.pickupId = (await bookPickup(server, long.id, { street: LONG_ADDRESS })).id;
  const paymentsUrl = `/vehicles/${long.id}/payments`;
  const paymentId = await postWrite(manager, paymentsUrl, { amountPaise: 123_456_700, method: 'cheque' });
  await postWrite(manager, `${paymentsUrl}/${paymentId}/void`, { reason: LONG_NOTE });
  await postWrite(manager, paymentsUrl, {
    amountPaise: 456_789_000,
    method: 'bank_transfer',
    reference: LONG_REFERENCE,
  });
  await postWrite(manager, `/vehicles/${long.id}/hold`, { reason: LONG_NOTE });

  return { unbooked, booked, started, failed, cancelled, long };
}

/** A CNG vehicle with a corrected seller, a changed address, and added evidence of which one is struck out. */
async function createCorrectedVehicle(server: TestServer) {
  const vehicle = await createVehicle(server, 'documents_verified', {
    ...buildLeadFields(9, 'Sunil Mehta'),
    fuel: 'cng',
  });
  const manager = await server.createClient('manager');
  const compliance = await server.createClient('compliance');
  const url = `/vehicles/${vehicle.id}`;
  const addEvidence = async () =>
    postWrite(compliance, `${url}/evidence`, {
      stage: 'documents_verified',
      mediaIds: [await uploadSample(compliance, vehicle.id, 'owner_id', 'owner-id.jpg')],
    });
  await postWrite(compliance, `${url}/evidence/${await addEvidence()}/strike`, {
    reason: 'Another owner’s ID',
  });
  await addEvidence();
  await manager.patch(`/leads/${vehicle.leadId}`, { address: '14 Ring Road, Lajpat Nagar' });
  await postWrite(compliance, `${url}/identity-corrections`, {
    customerName: 'Sunil Kumar Mehta',
    year: 2006,
    reason: 'As printed on the RC',
  });
  return vehicle;
}

async function createLeads(server: TestServer) {
  const admin = await server.createClient('admin');
  const longLead = await createLead(server, {
    ...buildLeadFields(5, LONG_NAME),
    ...LONG_FIELDS,
    registrationNumber: 'DL 12 CAW 8806',
  });
  const devanagariLead = await createLead(server, {
    ...buildLeadFields(7, DEVANAGARI_NAME),
    registrationNumber: '',
    make: '',
    model: '',
  });
  const erasedLead = await createLead(server, buildLeadFields(8, 'Naveen Joshi'));
  await admin.post(`/customers/${erasedLead.customerId}/erase`);
  return { longLeadId: longLead.id, devanagariLeadId: devanagariLead.id, erasedLeadId: erasedLead.id };
}

async function createStaff(admin: AxiosInstance): Promise<void> {
  const { data: department } = await admin.post('/departments', {
    name: 'Depollution and Hazardous Waste Handling',
  });
  const fields = { role: 'compliance', departmentId: department.id };
  const email = 'venkatanarasimha.subramaniam.chakravarthy@example.com';
  await admin.post('/accounts', { ...fields, name: LONG_STAFF_NAME, email });
  const { data } = await admin.post('/accounts', {
    ...fields,
    name: DEVANAGARI_NAME,
    email: 'lakshmi@example.com',
  });
  await admin.post(`/accounts/${data.account.id}/deactivate`, {});
}

async function createSceneData() {
  const server = new TestServer(SCENE_TIME);
  const seededItems = await findSeededItems(await server.createClient('admin'));

  // Created the day before, so that the seed's items stay at the top of each list.
  await server.setTime(subHours(SCENE_TIME, 24));
  const orders = { ...(await createOrders(server)), corrected: await createCorrectedVehicle(server) };
  const leads = await createLeads(server);

  await server.setTime(SCENE_TIME);
  const tokens = await buildRecord(zRole.options, role => server.logIn(role));
  const admin = await server.createClient('admin');
  await createStaff(admin);
  await postWrite(admin, `/leads/${leads.longLeadId}/interactions`, { type: 'note', note: LONG_NOTE });
  const longTaskId = await postWrite(admin, '/tasks', {
    title: LONG_TITLE,
    description: LONG_NOTE,
    assigneeId: tokens.telecaller.userId,
    dueAt: addHours(SCENE_TIME, 3),
    priority: 'high',
    relatedType: 'vehicle',
    relatedId: orders.long.id,
  });
  await admin.patch(`/tasks/${longTaskId}`, {
    assigneeId: tokens.compliance.userId,
    dueAt: addHours(SCENE_TIME, 1),
  });
  const mentions = [tokens.compliance.userId];
  await postWrite(admin, `/tasks/${longTaskId}/comments`, { text: `@Kavita Rao ${LONG_NOTE}`, mentions });
  await postWrite(admin, '/saved-reports', {
    name: 'Every metric by week for the board meeting, पहली तिमाही',
    metrics: zMetric.options,
    groupBy: 'week',
    startDate: '2026-04-01',
    endDate: '2026-06-30',
  });
  return { ...seededItems, ...leads, orders, longTaskId, tokens };
}

export function readSceneData(): SceneData {
  return JSON.parse(process.env.SCENE_DATA ?? '');
}

/** Playwright's global setup, whose environment the workers inherit. */
export default async function prepareSceneData(): Promise<void> {
  process.env.SCENE_DATA = JSON.stringify(await createSceneData());
}
