import { buildArticle, buildCluster } from '../../dev/inMemoryApi/builders';
import { sampleSources } from '../../dev/inMemoryApi/sampleCatalog';
import type { Article } from '../../src/api';
import { usePreferencesStore } from '../../src/store/preferencesStore';
import { findSummaryArticle, formatSummary } from '../../src/utils/summary';
import { toVisibleCluster } from './helpers';

const { calcioWire, diarioBalon } = sampleSources;
const SENTENCE = 'Kone is due in London on Monday.';
const CUT_TEXT = 'Ruiz left out of cup tie Koné is due in';

function findSummary(leadDescription: string, otherArticle: Partial<Article>) {
  const articles = [
    buildArticle({ description: leadDescription }),
    buildArticle({ source: calcioWire, ...otherArticle }),
  ];
  const cluster = buildCluster({ personName: 'Sékou Koné', articles });
  return findSummaryArticle(toVisibleCluster(cluster))?.description;
}

describe('findSummaryArticle', () => {
  it("prefers the lead article's whole sentence", () => {
    expect(findSummary('A medical is booked.', { description: SENTENCE })).toBe(
      'A medical is booked.',
    );
  });

  it.each(['', CUT_TEXT])(
    "replaces %j with another source's sentence about the person",
    description => {
      expect(findSummary(description, { description: SENTENCE })).toBe(SENTENCE);
    },
  );

  it("keeps the lead article's cut text when no other source has a description", () => {
    expect(findSummary(CUT_TEXT, {})).toBe(CUT_TEXT);
  });

  it.each([
    ['cut text', { description: CUT_TEXT }],
    ['text that ends in three dots', { description: `${CUT_TEXT}...` }],
    ['sentence about another person', { description: 'Ruiz has signed.' }],
    ['sentence in another language', { description: 'Koné llega el lunes.', source: diarioBalon }],
  ])("ignores another source's %s", (_name, otherArticle) => {
    expect(findSummary('', otherArticle)).toBeUndefined();
  });

  it('ignores a blocked source', () => {
    usePreferencesStore.getState().setSourceBlocked(calcioWire, true);

    expect(findSummary('', { description: SENTENCE })).toBeUndefined();
  });
});

describe('formatSummary', () => {
  it.each([
    ['He is due in', 'He is due in…'],
    ['He is due in…', 'He is due in…'],
    ['He is due in [...]', 'He is due in [...]'],
    ['He said “yes.”', 'He said “yes.”'],
  ])('formats %j as %j', (description, expected) => {
    expect(formatSummary(description)).toBe(expected);
  });
});
