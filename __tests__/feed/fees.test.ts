import { formatFeeRanges } from '../../src/utils/fees';

function buildFee(amount: number, currency = 'GBP') {
  return { sourceId: 'the-touchline', amount, currency };
}

describe('formatFeeRanges', () => {
  it.each([
    ['one fee when the sources agree', [buildFee(58e6), buildFee(58e6)], ['£58m']],
    [
      'a range when the sources differ',
      [buildFee(58e6), buildFee(52.5e6), buildFee(55e6)],
      ['£52.5m–£58m'],
    ],
    ['thousands', [buildFee(750_000, 'EUR')], ['€750k']],
    ['each currency separately', [buildFee(58e6), buildFee(68e6, 'EUR')], ['£58m', '€68m']],
    [
      'the most reported currency first',
      [buildFee(68e6, 'EUR'), buildFee(58e6), buildFee(58e6)],
      ['£58m', '€68m'],
    ],
    ['a currency without a symbol', [buildFee(4e6, 'CHF')], ['CHF 4m']],
  ])('formats %s', (_name, fees, expected) => {
    expect(formatFeeRanges(fees)).toEqual(expected);
  });
});
