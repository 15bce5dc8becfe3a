import { LIMITS } from '@lookbook/core/limits';
import { parsePrice, type Price, type PriceProblem } from '@lookbook/core/money';
import { InvalidArgumentError, Option } from 'commander';
import { wholeNumberFlag } from './command';

const MOST_LOOKS_PROMISED = 1000;

export interface TermsFlags {
  price: string;
  currency: string;
  looks: number;
}

const PRICE_PROBLEMS: Record<PriceProblem, string> = {
  empty: 'cannot be empty',
  invalid: 'must be an amount such as 150.00',
  negative: 'cannot be negative',
  ambiguous: 'could be read in two ways: write it without a thousands mark, such as 1500.00',
  tooPrecise: 'can have at most two decimals',
  wholeOnly: 'must be a whole amount in this currency',
  tooLarge: `can be at most ${LIMITS.priceCents / 100}`,
};

function currencyFlag(text: string): string {
  const code = text.trim().toUpperCase();
  if (Intl.supportedValuesOf('currency').includes(code)) return code;
  throw new InvalidArgumentError('It must be a currency code such as USD.');
}

export const termsOptions = () => [
  new Option('--price <amount>', 'the flat price of a service, such as 150.00'),
  new Option('--currency <code>', 'such as USD').argParser(currencyFlag),
  new Option('--looks <count>', 'how many Looks a service promises').argParser(
    wholeNumberFlag(1, MOST_LOOKS_PROMISED),
  ),
];

export function readPrice(text: string, currency: string): Price {
  const price = parsePrice(text, currency, 'en');
  if (!price.ok) throw new Error(`--price "${text}" ${PRICE_PROBLEMS[price.problem]}.`);
  if (price.currency !== currency) {
    throw new Error(`--price "${text}" is in ${price.currency}, but the currency is ${currency}.`);
  }
  return { priceCents: price.priceCents, currency };
}
