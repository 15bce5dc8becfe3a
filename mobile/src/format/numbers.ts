import { formatPrice, type Price } from '@lookbook/core/money';

let grouped: Intl.NumberFormat | undefined;

/** "1,250", grouped as the device's locale does it. */
export const formatNumber = (value: number): string =>
  // Setting up a formatter is slow, and small whole numbers do not need one.
  Number.isInteger(value) && Math.abs(value) < 1000
    ? String(value)
    : (grouped ??= new Intl.NumberFormat()).format(value);

/** "$1,240 + €80": money is never added across currencies. */
export const formatTotals = (totals: readonly Price[]): string =>
  totals.map(({ priceCents, currency }) => formatPrice(priceCents, currency)).join(' + ');
