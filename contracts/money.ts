/** The ISO 4217 currencies that do not have two decimals. Intl disagrees with ISO for some. */
const ZERO_DECIMAL_CURRENCIES =
  'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' ');
const THREE_DECIMAL_CURRENCIES = 'BHD IQD JOD KWD LYD OMR TND'.split(' ');

/** Returns the number of decimals of `currency`. Every stored amount is an integer of minor units. */
export function getCurrencyDecimals(currency: string): number {
  if (ZERO_DECIMAL_CURRENCIES.includes(currency)) {
    return 0;
  }
  return THREE_DECIMAL_CURRENCIES.includes(currency) ? 3 : 2;
}

export type MoneyFormatter = (amountMinor: number) => string;

export function createMoneyFormatter(locale: string, currency: string): MoneyFormatter {
  const decimals = getCurrencyDecimals(currency);
  const numberFormat = new Intl.NumberFormat(locale, {
    style: 'currency',
    currency,
    minimumFractionDigits: decimals,
    maximumFractionDigits: decimals,
  });
  return amountMinor => numberFormat.format(amountMinor / 10 ** decimals);
}
