import { isEnding, type RideAction, type RideCommand } from '@cycling/core/recording/rideCommands';
import type { RideType } from '@cycling/core/rides/streams';
import {
  MAX_BATCH_SAMPLE_COUNT,
  type PhoneReply,
  type PhoneRide,
  PROTOCOL_VERSION,
  type RideUpload,
  type WatchRequest,
  type WatchRider,
  type WatchSample,
} from '@cycling/formats/watch/protocol';

// Mirrors apps/mobile/targets/watch/RideLog.swift. The `exchange` of vectors.json describes both.

const SENSOR_LEASE_MS = 60_000;

interface LoggedRide extends Omit<RideUpload, 'hasMore'> {
  movingSec: number;
  isAutoPaused: boolean;
}

export class WatchRideLog {
  rider: WatchRider | null = null;
  rides: LoggedRide[] = [];
  liveSample: WatchSample | null = null;
  private leaseEndAtMs = 0;

  get activeRide(): LoggedRide | undefined {
    return this.listRides(false).at(-1);
  }

  get endedRides(): LoggedRide[] {
    return this.listRides(true);
  }

  needsSensors(nowMs: number): boolean {
    return this.activeRide !== undefined || nowMs < this.leaseEndAtMs;
  }

  renewSensorLease(nowMs: number): void {
    this.leaseEndAtMs = nowMs + SENSOR_LEASE_MS;
  }

  startRide(id: string, type: RideType, nowMs: number): void {
    this.addRide(id, type, [{ action: 'start', atMs: nowMs }]);
  }

  addCommand(action: RideAction, nowMs: number): void {
    const ride = this.activeRide;
    if (!ride) return;
    const atMs = Math.max(nowMs, (ride.commands.at(-1)?.atMs ?? 0) + 1);
    ride.commands = [...ride.commands, { action, atMs }];
    this.renewSensorLease(nowMs);
  }

  addSample(sample: WatchSample | null): void {
    this.liveSample = sample;
    const ride = this.activeRide;
    if (!sample || !ride || sample.atMs <= (ride.samples.at(-1)?.atMs ?? 0)) return;
    ride.samples.push(sample);
    if (ride.commands.at(-1)?.action !== 'pause' && !ride.isAutoPaused) ride.movingSec++;
  }

  createRequest(): WatchRequest {
    const request = { version: PROTOCOL_VERSION, liveSample: this.liveSample ?? undefined };
    const ride = this.activeRide ?? this.endedRides.at(-1);
    if (!ride) return request;
    const { id, riderId, type, commands, cursorMs } = ride;
    const backlog = ride.samples.slice(
      ride.samples.findLastIndex(({ atMs }) => atMs <= cursorMs) + 1,
    );
    const samples = backlog.slice(0, MAX_BATCH_SAMPLE_COUNT);
    const hasMore = backlog.length > samples.length;
    return { ...request, upload: { id, riderId, type, commands, cursorMs, samples, hasMore } };
  }

  applyReply(reply: PhoneReply, { upload }: WatchRequest, nowMs: number): void {
    this.rider = reply.rider ?? null;
    const ride = this.rides.find(({ id }) => id === upload?.id);
    if (upload && ride && reply.receipt) {
      ride.commands = [...reply.receipt.commands, ...ride.commands.slice(upload.commands.length)];
      ride.cursorMs = reply.receipt.cursorMs;
      if (reply.receipt.isStored) this.rides = this.rides.filter((other) => other !== ride);
    }
    if (reply.ride) this.followPhoneRide(reply.ride);
    this.leaseEndAtMs = reply.needsHr || this.endedRides.length > 0 ? nowMs + SENSOR_LEASE_MS : 0;
  }

  handleDisconnection(): void {
    if (this.activeRide) this.activeRide.isAutoPaused = false;
  }

  private listRides(hasEnded: boolean): LoggedRide[] {
    return this.rides.filter(
      ({ riderId, commands }) =>
        riderId === this.rider?.id && isEnding(commands.at(-1)) === hasEnded,
    );
  }

  private addRide(id: string, type: RideType, commands: RideCommand[]): void {
    if (!this.rider || this.activeRide) return;
    const progress = { samples: [], cursorMs: 0, movingSec: 0, isAutoPaused: false };
    this.rides.push({ id, riderId: this.rider.id, type, commands, ...progress });
  }

  private followPhoneRide({ id, type, commands, movingSec, isAutoPaused }: PhoneRide): void {
    if (!this.rides.some((ride) => ride.id === id)) this.addRide(id, type, commands);
    if (this.activeRide?.id === id) Object.assign(this.activeRide, { movingSec, isAutoPaused });
  }
}
