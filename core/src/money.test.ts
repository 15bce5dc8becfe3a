import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { CURRENCIES, hasMinorUnit } from './currencies';
import { LIMITS } from './limits';
import { decimalMark, formatPrice, parsePrice, priceAsTyped, usualCurrency } from './money';

describe('parsePrice', () => {
  test.each([
    ['49', 4900],
    ['0', 0],
    ['49.9', 4990],
    ['49,90', 4990],
    ['19.99', 1999],
    ['.99', 99],
    ['$.99', 99],
    ['49.', 4900],
    ['49,-', 4900],
    ['1,299', 129900],
    ['1,299.00', 129900],
    ['1.299,50', 129950],
    ['1 299', 129900],
    ['1\u202f299,50', 129950],
    ['1’299.50', 129950],
    ['1.299.000', 129900000],
    ['1,29,999.50', 12999950],
    ['  $ 150.00 ', 15000],
    ['４９．９０', 4990],
    ['٢٥٠', 25000],
    ['۱٬۲۹۹٫۵۰', 129950],
    ['৪৯.৯০', 4990],
  ])('reads %s', (typed, priceCents) => {
    expect(parsePrice(typed, 'USD', 'en')).toEqual({ ok: true, priceCents, currency: 'USD' });
  });

  test.each([
    ['€49', 'USD', 4900, 'EUR'],
    ['49,90 €', 'USD', 4990, 'EUR'],
    ['49 gbp', 'USD', 4900, 'GBP'],
    ['$49', 'CAD', 4900, 'CAD'],
    ['$49', 'EUR', 4900, 'USD'],
    ['$49 AUD', 'USD', 4900, 'AUD'],
    ['499 kr.', 'NOK', 49900, 'NOK'],
    ['Rs.499', 'INR', 49900, 'INR'],
    ['¥5,000', 'USD', 500000, 'JPY'],
    ['25,000,000', 'IRR', 2_500_000_000, 'IRR'],
    ['250.000', 'VND', 25000000, 'VND'],
    ['5000.00', 'JPY', 500000, 'JPY'],
  ])('takes the currency of %s with %s in hand', (typed, inHand, priceCents, currency) => {
    expect(parsePrice(typed, inHand, 'en')).toEqual({ ok: true, priceCents, currency });
  });

  test.each([
    ['', 'empty'],
    ['free', 'invalid'],
    ['40-50', 'invalid'],
    ['1e3', 'invalid'],
    ['2k', 'invalid'],
    ['50 ish', 'invalid'],
    ['49 90', 'invalid'],
    ['1,2,3', 'invalid'],
    ['1,299,00', 'invalid'],
    ['€49 USD', 'invalid'],
    ['9'.repeat(100_000), 'invalid'],
    ['-49', 'negative'],
    ['$-49', 'negative'],
    ['1.299', 'ambiguous'],
    ['0.999', 'tooPrecise'],
    ['49.9999', 'tooPrecise'],
    ['¥49.50', 'wholeOnly'],
    ['10,000,000,000.01', 'tooLarge'],
  ])('refuses case %#', (typed, problem) => {
    expect(parsePrice(typed, 'USD', 'en')).toEqual({ ok: false, problem });
  });

  test("three digits after the writer's own decimal mark are the only doubt", () => {
    expect(parsePrice('1.299', 'EUR', 'de')).toMatchObject({ priceCents: 129900 });
    expect(parsePrice('1,299', 'EUR', 'de')).toEqual({ ok: false, problem: 'ambiguous' });
  });

  test('reads back every price that it shows, in every locale', () => {
    const letters = [...'abcdefghijklmnopqrstuvwxyz'];
    const languages = Intl.NumberFormat.supportedLocalesOf(
      letters.flatMap(first => letters.map(second => first + second)),
    );
    const regional =
      'ar-EG ar-MA ar-SA fa-IR fa-AF bn-BD ur-IN de-CH de-AT fr-CH fr-CA en-IN en-ZA es-MX pt-PT ' +
      'pt-CV zh-TW ccp nqo sat mni ckb ff-Adlm th-u-nu-thai hi-u-nu-deva';
    const currencies = fc.oneof(
      fc.constantFrom(...CURRENCIES),
      fc.constantFrom('USD', 'EUR', 'EGP', 'IRR', 'BDT', 'INR', 'CHF', 'CVE', 'JPY'),
    );
    const amounts = fc.oneof(fc.nat(999_999), fc.integer({ min: 0, max: LIMITS.priceCents }));
    for (const [seed, locale] of [...languages, ...regional.split(' ')].entries()) {
      fc.assert(
        fc.property(
          fc.constant(locale),
          currencies,
          amounts,
          fc.boolean(),
          (_, currency, cents, whole) => {
            const priceCents = whole || !hasMinorUnit(currency) ? cents - (cents % 100) : cents;
            const shown = formatPrice(priceCents, currency, locale);
            for (const text of [shown, priceAsTyped(priceCents, decimalMark(currency, locale))]) {
              expect(parsePrice(text, currency, locale), text).toEqual({
                ok: true,
                priceCents,
                currency,
              });
            }
          },
        ),
        { seed, numRuns: 20 },
      );
    }
  });
});

test('formatPrice shows cents only where there are any', () => {
  expect(formatPrice(15000, 'USD', 'en-US')).toBe('$150');
  expect(formatPrice(4990, 'USD', 'en-US')).toBe('$49.90');
  expect(formatPrice(500000 / 3, 'JPY', 'en-US')).toBe('¥1,667');
});

test('usualCurrency is the commonest one', () => {
  const prices = ['USD', null, null, null, 'EUR', 'EUR'].map(currency => ({ currency }));
  expect(usualCurrency(prices)).toBe('EUR');
  expect(usualCurrency([])).toBeUndefined();
});
