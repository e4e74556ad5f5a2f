import { z } from 'zod';

export const accountEntitlementSchema = z.object({
  status: z.enum(['free', 'pending', 'active', 'grace']),
  expiresAtMs: z.number().nullable(),
});
export type AccountEntitlement = z.infer<typeof accountEntitlementSchema>;

export const accountResponseSchema = z.object({
  userId: z.string(),
  email: z.string(),
  entitlement: accountEntitlementSchema,
});

export const purchaseRequestSchema = z.object({
  store: z.enum(['apple', 'google']),
  reference: z
    .string()
    .regex(/^\w[\w.-]*$/)
    .describe('A signed App Store transaction (JWS) or a Google Play purchase token'),
});
export type PurchaseRequest = z.infer<typeof purchaseRequestSchema>;
export type Store = PurchaseRequest['store'];
