import type { RecordedSample } from '@cycling/core/recording/sample';
import { createSampleLog } from '@cycling/core/recording/sampleLog';
import {
  createRideTimeline,
  type RideProgress,
  type TimelineEvent,
} from '@cycling/core/recording/timeline';
import { assign, emit, enqueueActions, fromCallback, not, setup } from 'xstate';
import type { LocationProblem } from './locationUpdates';
import type { Recording } from './recording';
import { type RecorderDependencies, type RideInputEvent, startRideInputs } from './rideInputs';

type StatusEventType = 'started' | 'paused' | 'resumed' | 'discarded';

/** `paused` and `resumed` include auto-pause. Each `sampleIndex` is announced once, in ascending order. */
export type RecorderEvent = { readonly rideId: string } & (
  | { readonly type: StatusEventType }
  | {
      readonly type: 'sample';
      readonly sampleIndex: number;
      readonly sample: Readonly<RecordedSample>;
    }
  | { readonly type: 'finished'; readonly savedRideId: string }
);

type MachineEvent =
  | RideInputEvent
  | { readonly type: 'start'; readonly recording: Recording; readonly nowMs: number }
  | { readonly type: 'recover'; readonly recording: Recording }
  | { readonly type: 'finish'; readonly nowMs: number }
  | { readonly type: 'finishFailed' }
  | { readonly type: 'finished'; readonly savedRideId: string | null };

interface MachineContext {
  readonly dependencies: RecorderDependencies;
  readonly recording: Recording | null;
  readonly progress: RideProgress;
  readonly announcedSampleCount: number;
  readonly locationProblem: LocationProblem | null;
  readonly hasStorageFailure: boolean;
}

const IDLE_CONTEXT = {
  recording: null,
  progress: createRideTimeline(createSampleLog(), false).getProgress(),
  announcedSampleCount: 0,
  locationProblem: null,
  hasStorageFailure: false,
};

const APPLY_EVENT = {
  type: 'updateTimeline',
  params: ({ event }: { event: TimelineEvent }) => event,
} as const;

export const recorderMachine = setup({
  types: {} as {
    context: MachineContext;
    events: MachineEvent;
    emitted: RecorderEvent;
    input: RecorderDependencies;
  },
  actors: {
    rideInputs: fromCallback<MachineEvent, MachineContext>(({ input, sendBack }) =>
      startRideInputs(input.dependencies, input.recording!.ride.type, sendBack),
    ),
  },
  guards: { isAutoPaused: ({ context }) => context.progress.isAutoPaused },
  actions: {
    openRecording: assign((_, recording: Recording) => ({
      recording,
      progress: recording.timeline.getProgress(),
      announcedSampleCount: recording.log.samples.length,
    })),
    announce: emit(({ context }, type: StatusEventType) => ({
      type,
      rideId: context.recording!.ride.id,
    })),
    updateTimeline: enqueueActions(({ context, enqueue }, event: TimelineEvent) => {
      const { ride, log, timeline, writer } = context.recording!;
      timeline.applyEvent(event);
      if (event.type === 'pause' || event.type === 'resume')
        writer.setPaused(event.type === 'pause');
      void writer.flushChanges();
      let sampleIndex = context.announcedSampleCount;
      for (; sampleIndex < log.samples.length; sampleIndex++) {
        enqueue.emit({
          type: 'sample',
          rideId: ride.id,
          sampleIndex,
          sample: log.samples[sampleIndex]!,
        });
      }
      enqueue.assign({
        progress: timeline.getProgress(),
        announcedSampleCount: sampleIndex,
        hasStorageFailure: writer.hasFailed(),
      });
    }),
  },
}).createMachine({
  id: 'recorder',
  context: ({ input }) => ({ dependencies: input, ...IDLE_CONTEXT }),
  initial: 'idle',
  states: {
    idle: {
      entry: assign(IDLE_CONTEXT),
      on: {
        start: {
          target: 'active',
          actions: [
            { type: 'openRecording', params: ({ event }) => event.recording },
            { type: 'announce', params: 'started' },
            {
              type: 'updateTimeline',
              params: ({ event }) => ({ type: 'resume', nowMs: event.nowMs }),
            },
          ],
        },
        recover: {
          target: 'interrupted',
          actions: { type: 'openRecording', params: ({ event }) => event.recording },
        },
      },
    },
    interrupted: {
      on: {
        resume: {
          target: 'active',
          actions: [APPLY_EVENT, { type: 'announce', params: 'resumed' }],
        },
        finish: 'finishing',
      },
    },
    active: {
      invoke: { src: 'rideInputs', input: ({ context }) => context },
      on: {
        tick: { actions: APPLY_EVENT },
        readings: { actions: APPLY_EVENT },
        fixes: { actions: APPLY_EVENT },
        lap: { actions: APPLY_EVENT },
        locationProblem: { actions: assign({ locationProblem: ({ event }) => event.problem }) },
        finish: {
          target: 'finishing',
          actions: {
            type: 'updateTimeline',
            params: ({ event }) => ({ type: 'pause', nowMs: event.nowMs }),
          },
        },
      },
      initial: 'recording',
      states: {
        recording: {
          always: {
            guard: 'isAutoPaused',
            target: 'autoPaused',
            actions: { type: 'announce', params: 'paused' },
          },
          on: {
            pause: {
              target: 'paused',
              actions: [APPLY_EVENT, { type: 'announce', params: 'paused' }],
            },
          },
        },
        autoPaused: {
          always: {
            guard: not('isAutoPaused'),
            target: 'recording',
            actions: { type: 'announce', params: 'resumed' },
          },
          on: { pause: { target: 'paused', actions: APPLY_EVENT } },
        },
        paused: {
          on: {
            resume: {
              target: 'recording',
              actions: [APPLY_EVENT, { type: 'announce', params: 'resumed' }],
            },
          },
        },
      },
    },
    finishing: {
      on: {
        finishFailed: { target: 'active.paused', actions: { type: 'announce', params: 'paused' } },
        finished: {
          target: 'idle',
          actions: emit(({ context, event: { savedRideId } }) => {
            const rideId = context.recording!.ride.id;
            return savedRideId === null
              ? { type: 'discarded', rideId }
              : { type: 'finished', rideId, savedRideId };
          }),
        },
      },
    },
  },
});
