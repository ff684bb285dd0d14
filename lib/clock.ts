import { Platform } from 'react-native';
import { isAppActive, onActivityChange } from './device/app-activity';
import { system } from './device/system';

/** One instant, on every clock that the device has. */
export type Moment = {
  /** Counts sleep, but can be set. */
  wall: number;
  /** Cannot be set, but stops in sleep and restarts with the phone. Touches are timed on it. */
  mono: number;
  /** Counts sleep and cannot be set, but restarts with the phone. Only the app's own build has it. */
  boot?: { id: string; ms: number };
  /** Shared by the moments of one unbroken stay in front. Between any others, the app was away. */
  stay?: number;
};

/** `bankedMs` is what the clock read at its anchor. */
export type Clock = { bankedMs: number; anchor: Moment };

const jumpMs = 250;
const jumpCheckMs = 1000;

const watchers = new Set<() => void>();
let stopWatching: (() => void) | undefined;
let stays = 0;
let inFront = false;
let lastWallLead = 0;
let jumped = false;

export function now(): Moment {
  const [wall, mono] = [Date.now(), performance.now()];
  const gained = wall - mono - lastWallLead;
  lastWallLead = wall - mono;
  jumped ||= Math.abs(gained) > jumpMs;
  // A computer sleeps with the tab in front. A clock set forward looks the same, and is far rarer.
  if (Platform.OS === 'web' && gained > jumpMs) stays += 1;
  return {
    wall,
    mono,
    boot: system?.bootId ? { id: system.bootId, ms: system.msSinceBoot() } : undefined,
    stay: inFront ? stays : undefined,
  };
}

export function wasAway(from: Moment, to: Moment): boolean {
  return from.stay === undefined || from.stay !== to.stay;
}

/** The time that really passed, by the best clock that ran from one moment to the other. */
export function msBetween(from: Moment, to: Moment): number {
  const monoGap = to.mono - from.mono;
  const bootGap = from.boot && to.boot ? to.boot.ms - from.boot.ms : -Infinity;
  if (bootGap >= 0 && from.boot?.id === to.boot?.id) return bootGap;
  if (!wasAway(from, to)) return Math.max(0, monoGap);
  // Even across a reboot, the gaps on the clocks that restarted are no more than the true one.
  return Math.max(0, monoGap, bootGap, to.wall - from.wall);
}

export function readClock(clock: Clock, now: Moment): number {
  return clock.bankedMs + msBetween(clock.anchor, now);
}

export function reanchor(clock: Clock, now: Moment): Clock {
  return { bankedMs: readClock(clock, now), anchor: now };
}

function tellWatchers(): void {
  now();
  jumped = false;
  [...watchers].forEach((watcher) => watcher());
}

function noteActivity(active: boolean): void {
  // The moments of leaving and of returning both belong to a stay.
  if (!active) tellWatchers();
  inFront = active;
  stays += 1;
  if (active) tellWatchers();
}

function startWatching(): () => void {
  noteActivity(isAppActive());
  const stopListening = onActivityChange(noteActivity);
  const interval = setInterval(() => {
    now();
    if (jumped) tellWatchers();
  }, jumpCheckMs);
  return () => {
    stopListening();
    clearInterval(interval);
    inFront = false;
  };
}

/**
 * Calls back whenever a running clock needs a new anchor: at once, as the app leaves or returns, and
 * after the wall clock jumps. With no watcher nothing would see the app leave, so it counts as away.
 */
export function watchClock(watcher: () => void): () => void {
  if (watchers.size === 0) stopWatching = startWatching();
  watchers.add(watcher);
  watcher();
  return () => {
    watchers.delete(watcher);
    if (watchers.size === 0) stopWatching?.();
  };
}

/** A moment as a table holds it. A stay ends with its process, so it is not stored. */
export type AnchorColumns = {
  anchorWall: number;
  anchorMono: number;
  anchorBootId: string | null;
  anchorBootMs: number | null;
};

export function anchorColumns({ wall, mono, boot }: Moment): AnchorColumns {
  return {
    anchorWall: wall,
    anchorMono: mono,
    anchorBootId: boot?.id ?? null,
    anchorBootMs: boot?.ms ?? null,
  };
}

export function storedAnchor(row: AnchorColumns): Moment {
  const { anchorWall: wall, anchorMono: mono, anchorBootId: id, anchorBootMs: ms } = row;
  return { wall, mono, boot: id === null || ms === null ? undefined : { id, ms } };
}

const longestBelievableDelayMs = 5000;

/** How long ago a finger landed. A touch's timestamp is on the monotonic clock. */
export function delaySince(timestamp: number | undefined, now: Moment): number {
  const delay = now.mono - (timestamp ?? NaN);
  return delay >= 0 && delay <= longestBelievableDelayMs ? delay : 0;
}
