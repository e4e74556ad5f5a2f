import { RIDE_ACTIONS } from '@cycling/core/recording/rideCommands';
import { RIDE_TYPES } from '@cycling/core/rides/streams';
import { z } from 'zod';

export const PROTOCOL_VERSION = 1;
/** About 30 kB of JSON; WatchConnectivity refuses a message of about 65 kB. */
export const MAX_BATCH_SAMPLE_COUNT = 300;

const rideCommandSchema = z.object({ action: z.enum(RIDE_ACTIONS), atMs: z.int() });

/** The values that were current at the whole second `atMs`. */
const watchSampleSchema = z.object({
  atMs: z.int(),
  hr: z.number().nullish(),
  powerW: z.number().nullish(),
  cadenceRpm: z.number().nullish(),
  /** Since the start of the workout session. */
  distanceM: z.number().nullish(),
});

const rideUploadSchema = z.object({
  id: z.string(),
  riderId: z.string(),
  type: z.enum(RIDE_TYPES),
  /** All that the watch knows, from both devices. */
  commands: z.array(rideCommandSchema).min(1),
  /** From the last receipt. `samples` are the oldest ones after it. */
  cursorMs: z.int(),
  samples: z.array(watchSampleSchema).max(MAX_BATCH_SAMPLE_COUNT),
  hasMore: z.boolean(),
});

const watchRequestSchema = z.object({
  version: z.int(),
  /** Also sent without a ride, and ahead of a backlog. */
  liveSample: watchSampleSchema.nullish(),
  upload: rideUploadSchema.nullish(),
});

const uploadReceiptSchema = z.object({
  /** They replace the uploaded commands. */
  commands: z.array(rideCommandSchema),
  /** The phone holds every sample up to this time. It returns to 0 when the phone app restarts. */
  cursorMs: z.int(),
  /** The ride has ended and is committed, so the watch may delete it. */
  isStored: z.boolean(),
});

const phoneRideSchema = z.object({
  id: z.string(),
  type: z.enum(RIDE_TYPES),
  commands: z.array(rideCommandSchema),
  movingSec: z.int(),
  isAutoPaused: z.boolean(),
  /** Shown where no meter is paired with the watch. */
  powerW: z.number().nullish(),
});

const watchRiderSchema = z.object({
  id: z.string(),
  /** The lowest whole value of each zone, from Z1. */
  hrZoneMinimums: z.array(z.number()),
  /** Empty without an FTP. */
  powerZoneMinimumsW: z.array(z.number()),
});

const phoneReplySchema = z.object({
  version: z.int(),
  rider: watchRiderSchema.nullish(),
  ride: phoneRideSchema.nullish(),
  receipt: uploadReceiptSchema.nullish(),
  /** Keeps the sensors running without a ride. */
  needsHr: z.boolean(),
});

const widgetDaySchema = z.object({
  startAtMs: z.int(),
  form: z.int().nullish(),
  weekLoad: z.int(),
  readiness: z.int().nullish(),
});

const widgetSnapshotSchema = z.object({ days: z.array(widgetDaySchema), expiresAtMs: z.int() });

const phoneContextSchema = z.object({
  version: z.int(),
  /** Absent while nobody is signed in. */
  rider: watchRiderSchema.nullish(),
  snapshot: widgetSnapshotSchema.nullish(),
});

const messageHeaderSchema = z.object({ version: z.int() });

/** By the name of the Swift struct. Swift omits a nil field, so null and absent mean the same. */
export const MESSAGE_SCHEMAS = {
  MessageHeader: messageHeaderSchema,
  PhoneContext: phoneContextSchema,
  PhoneReply: phoneReplySchema,
  PhoneRide: phoneRideSchema,
  RideCommand: rideCommandSchema,
  RideUpload: rideUploadSchema,
  UploadReceipt: uploadReceiptSchema,
  WatchRequest: watchRequestSchema,
  WatchRider: watchRiderSchema,
  WatchSample: watchSampleSchema,
  WidgetDay: widgetDaySchema,
  WidgetSnapshot: widgetSnapshotSchema,
};

export type PhoneContext = z.infer<typeof phoneContextSchema>;
export type PhoneReply = z.infer<typeof phoneReplySchema>;
export type PhoneRide = z.infer<typeof phoneRideSchema>;
export type RideUpload = z.infer<typeof rideUploadSchema>;
export type UploadReceipt = z.infer<typeof uploadReceiptSchema>;
export type WatchRequest = z.infer<typeof watchRequestSchema>;
export type WatchRider = z.infer<typeof watchRiderSchema>;
export type WatchSample = z.infer<typeof watchSampleSchema>;

/** Null for another version of the protocol. Throws if `json` is malformed. */
export function decodeRequest(json: string): WatchRequest | null {
  const message: unknown = JSON.parse(json);
  return messageHeaderSchema.parse(message).version === PROTOCOL_VERSION
    ? watchRequestSchema.parse(message)
    : null;
}

export function encodeReply(reply: Omit<PhoneReply, 'version'>): string {
  return JSON.stringify(phoneReplySchema.parse({ ...reply, version: PROTOCOL_VERSION }));
}

export function encodeContext(context: Omit<PhoneContext, 'version'>): string {
  return JSON.stringify(phoneContextSchema.parse({ ...context, version: PROTOCOL_VERSION }));
}
