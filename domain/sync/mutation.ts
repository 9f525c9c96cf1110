import { z } from 'zod';
import { errorCodeSchema } from '../errors';
import { timestampSchema } from '../time';

export const MAX_BATCH_SIZE = 100;

const mutationKeySchema = z.object({
  /** Random for each launch of the app, so that no pair of id and number is ever reused. */
  deviceId: z.uuid(),
  sequenceNumber: z.number().int().positive(),
});

/** `edit` is validated later, so that an invalid one is rejected alone and not with its batch. */
export const mutationSchema = mutationKeySchema.extend({
  updatedAt: timestampSchema,
  edit: z.unknown(),
});

export type Mutation = z.infer<typeof mutationSchema>;

export const rejectionSchema = mutationKeySchema.extend({ errorCode: errorCodeSchema });

export type Rejection = z.infer<typeof rejectionSchema>;

export function getMutationId(key: z.infer<typeof mutationKeySchema>): string {
  return `${key.deviceId}_${key.sequenceNumber}`;
}
