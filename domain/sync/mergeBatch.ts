import { z } from 'zod';
import { getEffectivePlan, type Account } from '../account/account';
import type { Portfolio } from '../portfolio/portfolio';
import { portfolioEditSchema } from '../portfolio/portfolioEdit';
import type { EditOutcome } from './editOutcome';
import { mergeEdit, upsertPortfolio } from './mergeEdit';
import { getMutationId, rejectionSchema, type Mutation, type Rejection } from './mutation';

const MAX_STORED_REJECTION_COUNT = 500;

/** What the server stores for one `deviceId`, so that a resent mutation gets the same response. */
export const deviceRecordSchema = z.object({
  schemaVersion: z.literal(1),
  id: z.uuid(),
  lastSequenceNumber: z.number().int(),
  rejections: z.array(rejectionSchema),
});

export type DeviceRecord = z.infer<typeof deviceRecordSchema>;

export interface ServerState {
  account: Account;
  /** As `mergeEdit` requires for every edit of the batch. */
  portfolios: readonly Portfolio[];
  /** The existing records of the batch's device ids. */
  devices: readonly DeviceRecord[];
}

export interface BatchResult {
  /** The user's revision after the batch. */
  revision: number;
  changedPortfolios: Portfolio[];
  changedDevices: DeviceRecord[];
  /** Includes the rejections of resent mutations, whose first response may have been lost. */
  rejections: Rejection[];
}

function createDeviceRecord(deviceId: string): DeviceRecord {
  return { schemaVersion: 1, id: deviceId, lastSequenceNumber: 0, rejections: [] };
}

function recordOutcome(
  device: DeviceRecord,
  { deviceId, sequenceNumber }: Mutation,
  outcome: EditOutcome,
): DeviceRecord {
  const rejections =
    outcome.status === 'rejected'
      ? [...device.rejections, { deviceId, sequenceNumber, errorCode: outcome.errorCode }]
      : device.rejections;
  return {
    ...device,
    lastSequenceNumber: sequenceNumber,
    rejections: rejections.slice(-MAX_STORED_REJECTION_COUNT),
  };
}

function mergeMutation(
  portfolios: readonly Portfolio[],
  mutation: Mutation,
  account: Account,
  now: Date,
): EditOutcome {
  const edit = portfolioEditSchema.safeParse(mutation.edit).data;
  if (!edit) return { status: 'rejected', errorCode: 'invalid_input' };
  const updatedAt = new Date(Math.min(Date.parse(mutation.updatedAt), now.getTime())).toISOString();
  return mergeEdit(portfolios, { edit, updatedAt }, getEffectivePlan(account, now));
}

/** Merges, in order, the mutations that the server has not seen, and returns what to write. */
export function mergeBatch(
  state: ServerState,
  mutations: readonly Mutation[],
  now: Date,
): BatchResult {
  const nextRevision = state.account.revision + 1;
  const devicesById = new Map(state.devices.map((device) => [device.id, device]));
  let portfolios = state.portfolios;

  for (const mutation of mutations) {
    const device = devicesById.get(mutation.deviceId) ?? createDeviceRecord(mutation.deviceId);
    if (mutation.sequenceNumber <= device.lastSequenceNumber) continue;

    const outcome = mergeMutation(portfolios, mutation, state.account, now);
    devicesById.set(device.id, recordOutcome(device, mutation, outcome));
    if (outcome.status === 'applied') {
      portfolios = upsertPortfolio(portfolios, { ...outcome.portfolio, revision: nextRevision });
    }
  }

  const devices = [...devicesById.values()];
  const mutationIds = new Set(mutations.map(getMutationId));
  const changedPortfolios = portfolios.filter((portfolio) => !state.portfolios.includes(portfolio));
  return {
    revision: changedPortfolios.length > 0 ? nextRevision : state.account.revision,
    changedPortfolios,
    changedDevices: devices.filter((device) => !state.devices.includes(device)),
    rejections: devices
      .flatMap(({ rejections }) => rejections)
      .filter((rejection) => mutationIds.has(getMutationId(rejection))),
  };
}
