/** Creates test data through the real API, each step as a user whose role allows it. */

import type { AxiosInstance } from 'axios';
import { addDays } from 'date-fns';
import { formatInTimeZone } from 'date-fns-tz';
import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import path from 'node:path';

import type { TestServer } from './TestServer';
import type {
  LeadCreate,
  LeadDetail,
  LocalitySummary,
  MediaCategory,
  PickupCreate,
  PickupDetail,
  Role,
  Stage,
  StageMove,
  UserProfile,
  VehicleDetail,
} from '../../src/services/generated/api';
import { getNextStage } from '../../src/utils/stages';

/** The accessible name of the number plate DL 3C AB 4821. */
export const PLATE_LABEL = 'D L, 3 C, A B, 4 8 2 1';
export const VEHICLE_CARD_NAME = new RegExp(`^${PLATE_LABEL}`);

export const VEHICLE_PHOTOS = ['side', 'front', 'rear', 'other-side'].map(
  angle => `vehicle-red-${angle}.jpg`,
);

interface StageInput {
  role: Role;
  media?: Partial<Record<MediaCategory, string[]>>;
  values?: Partial<StageMove>;
}

const STAGE_INPUTS: Partial<Record<Stage, StageInput>> = {
  collected: {
    role: 'agent',
    media: { vehicle: VEHICLE_PHOTOS, registration_document: ['registration-document.jpg'] },
    values: { location: { lat: 28.63, lng: 77.12, accuracyMeters: 10 } },
  },
  received_at_yard: { role: 'yard', values: { weightKg: 640 } },
  documents_verified: {
    role: 'compliance',
    media: { owner_id: ['owner-id.jpg'], ownership_proof: ['ownership-proof.jpg'] },
  },
  depolluted: {
    role: 'yard',
    media: { depollution: ['depollution-1.jpg'] },
    values: {
      checklist: {
        fuel: 'removed',
        oil: 'removed',
        coolant: 'removed',
        battery: 'removed',
        tyres: 'removed',
        refrigerant: 'not_applicable',
      },
    },
  },
  dismantled: {
    role: 'yard',
    media: { dismantling: ['dismantling-1.jpg'] },
    values: { checklist: { body_steel: 'recycled' } },
  },
  certificate_issued: { role: 'compliance', values: { certificateNo: 'COD-2026-0001' } },
  registration_cancelled: { role: 'compliance', values: { referenceNumber: 'RTO-4471' } },
  closed: { role: 'compliance' },
};

export async function createLead(
  server: TestServer,
  overrides: Partial<LeadCreate> = {},
): Promise<LeadDetail> {
  const client = await server.createClient('telecaller');
  const leadCreate: LeadCreate = {
    id: randomUUID(),
    customerName: 'Rakesh Sharma',
    phone: '9876543210',
    source: 'call',
    registrationNumber: 'DL 3C AB 4821',
    make: 'Maruti',
    model: '800',
    ...overrides,
  };
  return (await client.post('/leads', leadCreate)).data;
}

/** Imports the leads "Customer <number>", numbered from `firstNumber`, for the first telecaller. */
export async function importLeads(server: TestServer, leadCount: number, firstNumber = 1): Promise<void> {
  const { data: owner } = await (await server.createClient('telecaller')).get<UserProfile>('/me');
  const rows = Array.from({ length: leadCount }, (_value, index) => firstNumber + index).map(
    number => `Customer ${number},${9_810_000_000 + number}`,
  );
  const client = await server.createClient('manager');
  const form = new FormData();
  form.append('options', JSON.stringify({ ownerIds: [owner.id] }));
  form.append('file', new File([['Name,Phone', ...rows].join('\n')], 'leads.csv'));
  await client.post('/lead-imports', form);
}

export async function convertLead(server: TestServer, leadId: string): Promise<VehicleDetail> {
  const client = await server.createClient('telecaller');
  return (await client.post(`/leads/${leadId}/convert`, {})).data;
}

/** Books the first agent for tomorrow morning. */
export async function bookPickup(
  server: TestServer,
  vehicleId: string,
  overrides: Partial<PickupCreate> = {},
): Promise<PickupDetail> {
  const client = await server.createClient('telecaller');
  const { data: agent } = await (await server.createClient('agent')).get<UserProfile>('/me');
  const { data: localities } = await client.get<[LocalitySummary]>('/localities', {
    params: { search: 'Mayapuri' },
  });
  const pickupCreate: PickupCreate = {
    id: randomUUID(),
    vehicleId,
    agentId: agent.id,
    date: formatInTimeZone(addDays(server.currentTime, 1), agent.businessTimezone, 'yyyy-MM-dd'),
    slot: 'morning',
    localityId: localities[0].id,
    street: 'B-42, Phase 1',
    ...overrides,
  };
  return (await client.post('/pickups', pickupCreate)).data;
}

export async function uploadSample(
  client: AxiosInstance,
  vehicleId: string,
  category: string,
  fileName: string,
): Promise<string> {
  const id = randomUUID();
  await client.postForm('/media', {
    id,
    vehicleId,
    category,
    file: createReadStream(path.join(__dirname, '../../dev/samples', fileName)),
  });
  return id;
}

export async function advanceVehicle(
  server: TestServer,
  { id: vehicleId, stage }: VehicleDetail,
  overrides: Partial<StageMove> = {},
): Promise<VehicleDetail> {
  const nextStage = getNextStage(stage);
  const stageInput = nextStage && STAGE_INPUTS[nextStage];
  if (!stageInput) {
    throw new Error(`stage=${stage} has no next stage`);
  }
  const client = await server.createClient(stageInput.role);
  const uploads = Object.entries(stageInput.media ?? {}).flatMap(([category, fileNames]) =>
    fileNames.map(fileName => uploadSample(client, vehicleId, category, fileName)),
  );
  const stageMove: StageMove = {
    id: randomUUID(),
    expectedStage: stage,
    mediaIds: await Promise.all(uploads),
    ...stageInput.values,
    ...overrides,
  };
  return (await client.post(`/vehicles/${vehicleId}/stage`, stageMove)).data;
}

/** Creates a vehicle with a booked pickup, and advances it to `stage`. */
export async function createVehicle(
  server: TestServer,
  stage: Stage,
  leadOverrides: Partial<LeadCreate> = {},
): Promise<VehicleDetail> {
  const lead = await createLead(server, leadOverrides);
  const { id: vehicleId } = await convertLead(server, lead.id);
  await bookPickup(server, vehicleId);
  const client = await server.createClient('manager');
  let vehicle: VehicleDetail = (await client.get(`/vehicles/${vehicleId}`)).data;
  while (vehicle.stage !== stage) {
    vehicle = await advanceVehicle(server, vehicle);
  }
  return vehicle;
}
