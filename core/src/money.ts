import { currenciesCalled, hasMinorUnit } from './currencies';
import { LIMITS } from './limits';
import { bareName, withAsciiDigits } from './text';

/** `priceCents` is hundredths in every currency, so that ¥5,000 is 500000. */
export interface Price {
  priceCents: number;
  currency: string;
}

export type PriceProblem =
  'empty' | 'invalid' | 'negative' | 'ambiguous' | 'tooPrecise' | 'wholeOnly' | 'tooLarge';

export type ParsedPrice = ({ ok: true } & Price) | { ok: false; problem: PriceProblem };

const LONGEST_PRICE = 40;
const SIGNS_AROUND_AMOUNT = /^((?:[^\d.,]+\.?)?)\s*([.,]?\d(?:[\d.,' ]*\d)?)(?:[.,][-–]*)?(\D*)$/;
/** Threes, or India's twos before the last three, with one mark throughout. */
const GROUPED = /^[1-9]\d{0,2}([.,' ])(?:(?:\d{3}\1)*|(?:\d{2}\1)+)\d{3}$/;

const refuse = (problem: PriceProblem) => ({ ok: false, problem }) as const;

/** With ASCII digits and marks, whichever script it is in. */
const plainly = (text: string) =>
  withAsciiDigits(bareName(text.normalize('NFKC')))
    .replace(/[’‘]/g, "'")
    .replace(/٫/g, '.')
    .replace(/[٬،⹁]/g, ',');

/** How a locale writes a currency, read from a sample since Hermes cannot format to parts. */
function writingOf(currency: string, locale?: string) {
  const sample = plainly(numberFormat(currency, 2, locale).format(1.25));
  const [, before = '', mark = '.', after = ''] = /^(.*)1(.+)25(.*)$/.exec(sample) ?? [];
  return { sign: (before || after).trim(), mark };
}

/** The point or comma before the cents. Without a locale it is the device's. */
export const decimalMark = (currency: string, locale?: string): string =>
  writingOf(currency, locale).mark === ',' ? ',' : '.';

/** Takes out what only this locale writes: its sign for the currency, or an odd decimal mark. */
function withoutLocalSigns(typed: string, currency: string, locale?: string): string {
  const { sign, mark } = writingOf(currency, locale);
  const text = /[.,]/.test(mark)
    ? typed
    : typed.replace(/(\d)(\D)(?=\d)/g, (all, digit, between) =>
        between === mark ? `${digit}.` : all,
      );
  const [, before, amount, after] = /^(\D*)(\d.*\d|\d)(\D*)$/.exec(text) ?? [];
  return amount && (before || after)?.trim() === sign && !(before && after) ? amount : text;
}

/**
 * Reads a price as people type it and as `formatPrice` shows it: "1,299.00", "49,90", "€49", "٢٥٠".
 * A sign or code in the text wins over `currency`. Without a locale it is the device's.
 */
export function parsePrice(text: string, currency: string, locale?: string): ParsedPrice {
  const plain = plainly(text);
  if (!plain) return refuse('empty');
  if (plain.length > LONGEST_PRICE) return refuse('invalid');
  const typed = withoutLocalSigns(plain, currency, locale);
  const [, before = '', amount, after = ''] = SIGNS_AROUND_AMOUNT.exec(typed) ?? [];
  if (!amount) return refuse('invalid');
  if (/[-−–]/.test(before)) return refuse('negative');

  const meant = currencyMeant(before, after, currency);
  // "$.99" leaves its point with the sign, and so does "Rs.99", which means 99.
  const digits = /[^a-z]\.$/i.test(before) ? `.${amount}` : amount;
  if (!meant) return refuse('invalid');

  const cents = readCents(digits, hasMinorUnit(meant) ? decimalMark(currency, locale) : null);
  if (typeof cents === 'string') return refuse(cents);
  if (cents % 100 !== 0 && !hasMinorUnit(meant)) return refuse('wholeOnly');
  if (cents > LIMITS.priceCents) return refuse('tooLarge');
  return { ok: true, priceCents: cents, currency: meant };
}

/** Both ends may name the currency, as in "$49 CAD", as long as they agree. */
function currencyMeant(before: string, after: string, inHand: string): string | undefined {
  const [first = [inHand], second = first] = [before, after]
    .map(sign => sign.trim().replace(/\.$/, '').toUpperCase())
    .filter(Boolean)
    .map(sign => (sign === inHand ? [sign] : currenciesCalled(sign)));
  const possible = first.filter(code => second.includes(code));
  return possible.includes(inHand) ? inHand : possible[0];
}

function readCents(amount: string, usualMark: string | null): number | PriceProblem {
  const wholeCents = (digits: string) => Number(digits.replace(/\D/g, '')) * 100;
  if (GROUPED.test(amount)) {
    const couldBeFraction = usualMark && amount.split(usualMark).length === 2;
    return couldBeFraction ? 'ambiguous' : wholeCents(amount);
  }
  const [, whole = amount, mark, fraction = ''] = /^(.*)([.,])(\d+)$/.exec(amount) ?? [];
  const grouping = GROUPED.exec(whole)?.[1];
  if (!/^\d*$/.test(whole) && (!grouping || grouping === mark)) return 'invalid';
  return fraction.length > 2 ? 'tooPrecise' : wholeCents(whole) + Number(fraction.padEnd(2, '0'));
}

const formats = new Map<string, Intl.NumberFormat>();

function numberFormat(currency: string, digits: number, locale?: string): Intl.NumberFormat {
  const key = `${locale} ${currency} ${digits}`;
  const format =
    formats.get(key) ??
    new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
    });
  formats.set(key, format);
  return format;
}

/** "$49.90", or "$150" when there are no cents. Without a locale it is the device's. */
export function formatPrice(priceCents: number, currency: string, locale?: string): string {
  const digits = hasMinorUnit(currency) && Math.round(priceCents) % 100 !== 0 ? 2 : 0;
  return numberFormat(currency, digits, locale).format(priceCents / 100);
}

/** A price as a field shows it for editing: "1299", "49.90". */
export const priceAsTyped = (priceCents: number, mark = '.'): string =>
  (priceCents / 100).toFixed(priceCents % 100 ? 2 : 0).replace('.', mark);

/** The currency that most of these prices are in. */
export function usualCurrency(prices: Iterable<{ currency: string | null }>): string | undefined {
  const counts = new Map<string, number>();
  for (const { currency } of prices) {
    if (currency) counts.set(currency, (counts.get(currency) ?? 0) + 1);
  }
  return [...counts].sort((a, b) => b[1] - a[1])[0]?.[0];
}
