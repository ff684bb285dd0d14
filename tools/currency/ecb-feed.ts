import { parseXml, XmlElement } from '@rgrove/parse-xml';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { accept, refuse, type Outcome } from '@/lib/outcome';
import type { DailyRates } from './rates-source';

/** The real feed is under 2 kB. */
export const maxFeedSize = 1_000_000;

const isoDate = /^\d{4}-\d{2}-\d{2}$/;
const currencyCode = /^[A-Z]{3}$/;
const positiveDecimal = /^(?=.*[1-9])\d{1,15}(\.\d{1,15})?$/;

function readRoot(text: string): XmlElement | null {
  try {
    return parseXml(text).root;
  } catch {
    return null;
  }
}

function cubesIn(parent: XmlElement): XmlElement[] {
  return parent.children.filter(
    (child): child is XmlElement => child instanceof XmlElement && /(^|:)Cube$/.test(child.name),
  );
}

/** Reads the European Central Bank's daily XML. One bad rate casts doubt on the rest, so refuses all. */
export function parseEcbFeed(text: string): Outcome<DailyRates> {
  if (text.length >= maxFeedSize) return refuse('The reply is too large');
  const root = readRoot(text);
  if (!root) return refuse('The reply is not complete XML');

  const [day, ...otherDays] = cubesIn(root).flatMap(cubesIn);
  if (!day || otherDays.length > 0) return refuse('The reply does not hold one day of rates');
  const { time: date = '' } = day.attributes;
  if (!isoDate.test(date) || !isValid(parseISO(date))) return refuse('The rates have no date');

  const rates: Record<string, string> = {};
  for (const cube of cubesIn(day)) {
    const { currency = '', rate = '' } = cube.attributes;
    if (!currencyCode.test(currency)) return refuse('A rate has no currency code');
    if (currency in rates) return refuse(`${currency} is listed twice`);
    if (!positiveDecimal.test(rate)) return refuse(`${currency} has no positive rate`);
    rates[currency] = rate;
  }
  if (Object.keys(rates).length === 0) return refuse('The reply has no rates');
  return accept({ date, rates: { ...rates, EUR: '1' } });
}
