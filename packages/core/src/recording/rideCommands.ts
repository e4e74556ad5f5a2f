import type { TimeInterval } from '../time/intervals';

export const RIDE_ACTIONS = ['start', 'pause', 'resume', 'finish', 'discard'] as const;
export type RideAction = (typeof RIDE_ACTIONS)[number];

/** What the rider did on either device. Lists of commands ascend, and the last one is in force. */
export interface RideCommand {
  readonly action: RideAction;
  readonly atMs: number;
}

export interface ReceivedCommand extends RideCommand {
  /** When the phone learned of it. */
  readonly receivedAtMs: number;
}

export function isRunning(command: RideCommand | undefined): boolean {
  return command?.action === 'start' || command?.action === 'resume';
}

export function isEnding(command: RideCommand | undefined): boolean {
  return command?.action === 'finish' || command?.action === 'discard';
}

/** The first ending counts, so discarding the phone's part keeps a ride that the watch had saved. */
export function isFinished(commands: readonly RideCommand[]): boolean {
  return commands.slice(commands.findLastIndex(isRunning) + 1).find(isEnding)?.action === 'finish';
}

/** Returns `commands` itself if `incomingCommands` holds nothing new. */
export function mergeCommands(
  commands: readonly ReceivedCommand[],
  incomingCommands: readonly RideCommand[],
  receivedAtMs: number,
): readonly ReceivedCommand[] {
  const newCommands = incomingCommands
    .filter(
      ({ action, atMs }) =>
        !commands.some((known) => known.action === action && known.atMs === atMs),
    )
    .map((command) => ({ ...command, receivedAtMs }));
  return newCommands.length === 0
    ? commands
    : [...commands, ...newCommands].sort((first, second) => first.atMs - second.atMs);
}

/** The times in which the rider had paused or finished, and the phone did not know it yet. */
export function listMissedPauses(commands: readonly ReceivedCommand[]): TimeInterval[] {
  return commands.flatMap((command, index) => {
    const resumeAtMs = commands.slice(index).find(isRunning)?.atMs ?? Infinity;
    const endAtMs = Math.min(command.receivedAtMs, resumeAtMs);
    return endAtMs > command.atMs ? { startAtMs: command.atMs, endAtMs } : [];
  });
}
