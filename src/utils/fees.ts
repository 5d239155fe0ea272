import type { ReportedFee } from '../api';

const CURRENCY_SYMBOLS: Record<string, string | undefined> = { EUR: '€', GBP: '£', USD: '$' };

function formatAmount(amount: number, currency: string): string {
  const [divisor, suffix] = amount >= 1_000_000 ? [1_000_000, 'm'] : [1_000, 'k'];
  const symbol = CURRENCY_SYMBOLS[currency] ?? `${currency} `;
  return `${symbol}${Number((amount / divisor).toFixed(2))}${suffix}`;
}

/**
 * Returns one range per currency, the most reported first: "£58m", or "£55m–£58m" when sources
 * differ. Currencies are not converted.
 */
export function formatFeeRanges(fees: ReportedFee[]): string[] {
  return [...new Set(fees.map(fee => fee.currency))]
    .map(currency => ({
      currency,
      amounts: fees.filter(fee => fee.currency === currency).map(fee => fee.amount),
    }))
    .sort((first, second) => second.amounts.length - first.amounts.length)
    .map(({ currency, amounts }) => {
      const minimum = formatAmount(Math.min(...amounts), currency);
      const maximum = formatAmount(Math.max(...amounts), currency);
      return minimum === maximum ? minimum : `${minimum}–${maximum}`;
    });
}
