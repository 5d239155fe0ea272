import type { ReportedFee } from '../api';

const CURRENCY_SYMBOLS: Record<string, string | undefined> = { EUR: '€', GBP: '£', USD: '$' };

function formatAmount(amount: number, currency: string): string {
  const [divisor, suffix] = amount >= 1_000_000 ? [1_000_000, 'm'] : [1_000, 'k'];
  const symbol = CURRENCY_SYMBOLS[currency] ?? `${currency} `;
  return `${symbol}${Number((amount / divisor).toFixed(2))}${suffix}`;
}

/**
 * Returns "£58m", or "£55m–£58m" when sources differ. Currencies are not converted: each has its
 * own range, as in "£58m / €68m".
 */
export function formatFeeRange(fees: ReportedFee[]): string {
  const currencies = [...new Set(fees.map(fee => fee.currency))];
  const ranges = currencies.map(currency => {
    const amounts = fees.filter(fee => fee.currency === currency).map(fee => fee.amount);
    const minimum = formatAmount(Math.min(...amounts), currency);
    const maximum = formatAmount(Math.max(...amounts), currency);
    return minimum === maximum ? minimum : `${minimum}–${maximum}`;
  });
  return ranges.join(' / ');
}
