import { z } from 'zod/v3';
import {
  type Entitlement,
  NO_ENTITLEMENT,
} from '../domain/subscription/entitlement';
import { createDiaryStore, type DiaryStore } from './diaryStore';
import { createProductStore, type ProductStore } from './productStore';
import { createValueStore, type ValueStore } from './valueStore';
import type { VersionedStorage } from './versionedStorage';

export const SUBSCRIPTION_KEY = 'subscription';
export const PENDING_DELETION_TOKENS_KEY = 'pendingDeletionTokens';

const sessionSchema = z
  .object({
    deviceId: z.string(),
    credentials: z.object({ token: z.string(), userId: z.string() }).nullable(),
  })
  .nullable();

const settingsSchema = z.object({
  reminderTime: z
    .string()
    .regex(/^\d\d:\d\d$/)
    .nullable(),
});

const subscriptionSchema = z.object({
  entitlement: z.object({
    active: z.boolean(),
    plan: z.enum(['monthly', 'yearly']).nullable(),
    inTrial: z.boolean(),
    expiresAt: z.string().nullable(),
  }) satisfies z.ZodType<Entitlement>,
  /** False until the first purchase or restore on this phone. */
  hasSubscribed: z.boolean(),
});

export interface Stores {
  diary: DiaryStore;
  products: ProductStore;
  session: ValueStore<z.infer<typeof sessionSchema>>;
  settings: ValueStore<z.infer<typeof settingsSchema>>;
  subscription: ValueStore<z.infer<typeof subscriptionSchema>>;
  /** Tokens of users whose server rows are still to be deleted. */
  pendingDeletionTokens: ValueStore<string[]>;
}

export function createStores(storage: VersionedStorage): Stores {
  return {
    diary: createDiaryStore(storage),
    products: createProductStore(storage),
    session: createValueStore(storage, 'session', sessionSchema, null),
    settings: createValueStore(storage, 'settings', settingsSchema, {
      reminderTime: null,
    }),
    subscription: createValueStore(
      storage,
      SUBSCRIPTION_KEY,
      subscriptionSchema,
      {
        entitlement: NO_ENTITLEMENT,
        hasSubscribed: false,
      },
    ),
    pendingDeletionTokens: createValueStore(
      storage,
      PENDING_DELETION_TOKENS_KEY,
      z.array(z.string()),
      [],
    ),
  };
}
