import { LIMITS } from './limits';

/** `priceCents` is hundredths in every currency, so that ¥5,000 is 500000. */
export interface Price {
  priceCents: number;
  currency: string;
}

export type PriceProblem =
  'empty' | 'invalid' | 'negative' | 'ambiguous' | 'tooPrecise' | 'wholeOnly' | 'tooLarge';

export type ParsedPrice = ({ ok: true } & Price) | { ok: false; problem: PriceProblem };

/** The currencies that ISO 4217 gives no minor unit. */
const WHOLE_CURRENCIES = 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF';

/** A shared sign means the currency in hand if that is listed, and otherwise the first. */
const CURRENCIES_BY_SIGN = new Map(
  Object.entries({
    $: 'USD CAD AUD NZD SGD HKD MXN ARS CLP COP TWD BRL UYU',
    US$: 'USD',
    C$: 'CAD',
    CA$: 'CAD',
    A$: 'AUD',
    AU$: 'AUD',
    NZ$: 'NZD',
    HK$: 'HKD',
    S$: 'SGD',
    R$: 'BRL',
    '€': 'EUR',
    '£': 'GBP EGP',
    '¥': 'JPY CNY',
    円: 'JPY',
    元: 'CNY TWD',
    '₹': 'INR',
    RS: 'INR PKR LKR NPR',
    '₩': 'KRW',
    '₫': 'VND',
    Đ: 'VND',
    '₺': 'TRY',
    '₽': 'RUB',
    '₴': 'UAH',
    '₪': 'ILS',
    '₱': 'PHP',
    '₦': 'NGN',
    '฿': 'THB',
    KR: 'SEK NOK DKK ISK',
    ZŁ: 'PLN',
    KČ: 'CZK',
    FT: 'HUF',
    FR: 'CHF',
    RP: 'IDR',
    RM: 'MYR',
    R: 'ZAR',
  }).map(([sign, codes]) => [sign, codes.split(' ')]),
);

const LONGEST_PRICE = 40;
const SIGNS_AROUND_AMOUNT = /^((?:[^\d.,]+\.?)?)\s*([.,]?\d(?:[\d.,' ]*\d)?)(?:[.,][-–]*)?(\D*)$/;
/** Threes, or India's twos before the last three, with one mark throughout. */
const GROUPED = /^[1-9]\d{0,2}([.,' ])(?:(?:\d{3}\1)*|(?:\d{2}\1)+)\d{3}$/;

const hasMinorUnit = (currency: string): boolean => !WHOLE_CURRENCIES.includes(currency);

const refuse = (problem: PriceProblem) => ({ ok: false, problem }) as const;

/**
 * Reads a price as people type it: "1,299.00", "49,90", "1 299", "€49". A sign or code in the text
 * wins over `currency`. The writer's `decimalMark` matters only for "1.299" and "1,299".
 */
export function parsePrice(text: string, currency: string, decimalMark = '.'): ParsedPrice {
  const typed = text.normalize('NFKC').replace(/[’‘]/g, "'").replace(/\s+/g, ' ').trim();
  if (!typed) return refuse('empty');
  if (typed.length > LONGEST_PRICE) return refuse('invalid');
  const [, before = '', amount, after = ''] = SIGNS_AROUND_AMOUNT.exec(typed) ?? [];
  if (!amount) return refuse('invalid');
  if (/[-−–]/.test(before)) return refuse('negative');

  const meant = currencyMeant(before, after, currency);
  // "$.99" leaves its point with the sign, and so does "Rs.99", which means 99.
  const digits = /[^a-z]\.$/i.test(before) ? `.${amount}` : amount;
  if (!meant) return refuse('invalid');

  const cents = readCents(digits, hasMinorUnit(meant) ? decimalMark : null);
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
    .map(sign => CURRENCIES_BY_SIGN.get(sign) ?? (/^[A-Z]{3}$/.test(sign) ? [sign] : []));
  const possible = first.filter(code => second.includes(code));
  return possible.includes(inHand) ? inHand : possible[0];
}

function readCents(amount: string, decimalMark: string | null): number | PriceProblem {
  const wholeCents = (digits: string) => Number(digits.replace(/\D/g, '')) * 100;
  if (GROUPED.test(amount)) {
    const couldBeFraction = decimalMark && amount.split(decimalMark).length === 2;
    return couldBeFraction ? 'ambiguous' : wholeCents(amount);
  }
  const [, whole = amount, mark, fraction = ''] = /^(.*)([.,])(\d+)$/.exec(amount) ?? [];
  const grouping = GROUPED.exec(whole)?.[1];
  if (!/^\d*$/.test(whole) && (!grouping || grouping === mark)) return 'invalid';
  return fraction.length > 2 ? 'tooPrecise' : wholeCents(whole) + Number(fraction.padEnd(2, '0'));
}

const formats = new Map<string, Intl.NumberFormat>();

/** "$49.90", or "$150" when there are no cents. Without a locale it is the device's. */
export function formatPrice(priceCents: number, currency: string, locale?: string): string {
  const digits = hasMinorUnit(currency) && Math.round(priceCents) % 100 !== 0 ? 2 : 0;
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
  return format.format(priceCents / 100);
}

/** A price as a field shows it for editing: "1299", "49.90". */
export const priceAsTyped = (priceCents: number, decimalMark = '.'): string =>
  (priceCents / 100).toFixed(priceCents % 100 ? 2 : 0).replace('.', decimalMark);

/** The currency that most of these prices are in. */
export function usualCurrency(prices: Iterable<{ currency: string | null }>): string | undefined {
  const counts = new Map<string, number>();
  for (const { currency } of prices) {
    if (currency) counts.set(currency, (counts.get(currency) ?? 0) + 1);
  }
  return [...counts].sort((a, b) => b[1] - a[1])[0]?.[0];
}
