import { BigNumber } from 'bignumber.js';
import { toCents } from '@/lib/numbers/cents';
import { percentOf } from '@/lib/numbers/percent-of';
import { moneyRule, percentRule, type NumberRule } from '@/lib/numbers/rule';

export type Rounding = 'none' | 'total' | 'person';

export const peopleRange = { min: 1, max: 50 };
export const billRule: NumberRule = { ...moneyRule, message: 'The bill cannot be negative' };
export const tipRule: NumberRule = { ...percentRule, message: 'The tip cannot be negative' };
export const peopleRule: NumberRule = {
  ...peopleRange,
  whole: true,
  unit: 'people',
  message: 'Enter a whole number of people from 1 to 50',
};

export type Bill = {
  bill: BigNumber;
  tipPercent: BigNumber;
  people: number;
  rounding: Rounding;
  step: number;
};
export type Payment = { people: number; amount: BigNumber };

export type Split = {
  tip: BigNumber;
  /** What rounding up adds to the total. */
  roundedUpBy: BigNumber;
  total: BigNumber;
  share: BigNumber;
  /** Who pays what, adding up to the total to the cent. Two entries when it does not divide. */
  payments: Payment[];
};

function raiseToMultiple(amount: BigNumber, step: number): BigNumber {
  const over = amount.mod(step);
  return over.isZero() ? amount : amount.minus(over).plus(step);
}

function shareOutCents(total: BigNumber, people: number): Payment[] {
  const cents = total.shiftedBy(2);
  const lower = cents.idiv(people);
  const payingMore = cents.mod(people).toNumber();
  return [
    { people: payingMore, amount: lower.plus(1).shiftedBy(-2) },
    { people: people - payingMore, amount: lower.shiftedBy(-2) },
  ].filter((payment) => payment.people > 0);
}

export function splitBill({ bill, tipPercent, people, rounding, step }: Bill): Split {
  const tip = toCents(percentOf(bill, tipPercent));
  const due = toCents(bill).plus(tip);
  // Raising every share to the step is raising the total to one step per person.
  const total =
    rounding === 'none' ? due : raiseToMultiple(due, rounding === 'person' ? step * people : step);
  return {
    tip,
    total,
    roundedUpBy: total.minus(due),
    share: total.div(people),
    payments: shareOutCents(total, people),
  };
}

type WriteMoney = (amount: BigNumber) => string;

/** Undefined when all pay the same. */
export function whoPaysWhat({ payments }: Split, money: WriteMoney): string | undefined {
  if (payments.length === 1) return undefined;
  return payments
    .map(({ people, amount }) => `${people} ${people === 1 ? 'pays' : 'pay'} ${money(amount)}`)
    .join(', ');
}

export function writeShare(split: Split, money: WriteMoney): string {
  const oddCents = whoPaysWhat(split, money);
  return oddCents ? `${money(split.share)} (${oddCents})` : money(split.share);
}
