import { vibrate } from '@/lib/device/haptics';
import type { MakeOffer } from '../controls/offers';
import { confirmMark, pressMark } from '../controls/presses';
import type { Lane } from '../rules/timing';
import { refusalText } from '../text/kinds';

/** A tap that comes too early keeps its time, and is offered to be recorded anyway. */
export function tapPerson({ person, name }: Lane, offer: MakeOffer, timestamp?: number): void {
  const outcome = pressMark(timestamp, person);
  if (outcome.kind !== 'refused') return;
  vibrate('stop');
  offer(refusalText(name, outcome.why), () => confirmMark(outcome.recordAnyway()), 'Record anyway');
}
