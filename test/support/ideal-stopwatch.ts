const guardMs = 600;
const cut = (ms) => ms - (ms % 10);
const blankRun = (plan) => ({
  plan,
  zeroAt: 0,
  stoppedAt: 0,
  stoppedBy: null,
  begun: false,
  taps: [],
});

/** The reps of one person, worked out from nothing each time, and when their next one starts. */
function repsOf({ plan, taps }, person) {
  const ownStart = person * plan.startGapMs;
  const reps = [];
  let [start, finish, last] = [ownStart, 0, 0];
  for (const { at, go } of taps
    .filter((tap) => tap.person === person)
    .sort((a, b) => a.at - b.at)) {
    last = at;
    if (go || start === Infinity) {
      start = Math.min(start, at);
      continue;
    }
    reps.push(cut(at) - cut(at < start ? finish : start));
    finish = at;
    start = {
      none: at,
      tap: Infinity,
      fixed: at + plan.restMs,
      every: Math.max(at, ownStart + reps.length * plan.restMs),
    }[plan.rest];
  }
  return { reps, start, finish, last };
}

export const tableOf = (run) =>
  Array.from({ length: run.plan.names.length || 1 }, (_, person) => repsOf(run, person).reps);

const limitOf = ({ reps, raceMetres, lapMetres }) =>
  raceMetres ? Math.ceil(raceMetres / lapMetres) : (reps ?? Infinity);

/** A stopwatch of every kind, on a clock that nothing can disturb and with nothing to store. */
export class IdealStopwatch {
  time = 0;
  filed = [];
  undoable = false;

  constructor(plan) {
    this.run = blankRun(plan);
  }

  get elapsed() {
    return this.run.stoppedAt ?? this.time - this.run.zeroAt;
  }
  get atRest() {
    const { stoppedAt, stoppedBy, zeroAt } = this.run;
    return stoppedAt !== null && (!stoppedBy || this.time - zeroAt - stoppedAt >= guardMs);
  }
  get complete() {
    return tableOf(this.run).every((reps) => reps.length >= limitOf(this.run.plan));
  }

  start() {
    if (!this.atRest) return;
    Object.assign(this.run, {
      zeroAt: this.time - this.elapsed,
      stoppedAt: null,
      stoppedBy: null,
      begun: true,
    });
    this.undoable = false;
  }
  stop() {
    if (this.run.stoppedAt === null)
      Object.assign(this.run, { stoppedAt: this.elapsed, stoppedBy: 'press' });
  }
  undoStop() {
    if (this.run.stoppedBy) Object.assign(this.run, { stoppedAt: null, stoppedBy: null });
  }
  reset() {
    if (!this.run.begun || !this.atRest) return;
    this.filed.push(this.run);
    this.run = blankRun(this.run.plan);
    this.undoable = true;
  }
  undoReset() {
    if (this.undoable) this.run = this.filed.pop();
    this.undoable = false;
  }
  continueRun(index) {
    const [saved] = this.filed.splice(index, 1);
    if (this.run.begun) this.filed.push({ ...this.run, stoppedAt: this.elapsed });
    this.run = { ...saved, stoppedBy: null };
    this.undoable = false;
  }

  setTaps(taps) {
    const { run, complete: wasComplete } = this;
    run.taps = taps;
    if (this.complete && !wasComplete && run.stoppedAt === null)
      Object.assign(run, { stoppedAt: Math.max(...taps.map(({ at }) => at)), stoppedBy: 'mark' });
    if (wasComplete && !this.complete && run.stoppedBy === 'mark') this.undoStop();
  }

  tap(person, insist) {
    const { run, elapsed: at } = this;
    const { kind, rest } = run.plan;
    const { reps, start, finish, last } = repsOf(run, person);
    const add = (go = false) => this.setTaps([...run.taps, { at, person, go }]);
    if (run.stoppedAt !== null || (kind !== 'finish' && at <= last)) return;
    if (kind === 'finish' || kind === 'laps') return add();

    const done = kind === 'group' && reps.length >= limitOf(run.plan);
    const underWay = !done && at >= start;
    if (reps.length > 0 && at - (underWay ? start : finish) < guardMs) return;
    if (underWay || (!done && rest === 'tap' && reps.length > 0)) return add();
    if (kind === 'repeats' || insist) add(kind === 'repeats');
  }
}
