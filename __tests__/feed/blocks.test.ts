import { buildArticle, buildCluster } from '../../dev/inMemoryApi/builders';
import { sampleSources, sampleTopics } from '../../dev/inMemoryApi/sampleCatalog';
import {
  applyBlocks,
  filterBlockedClusters,
  removeBlockedSources,
  type ContentFilters,
} from '../../src/utils/blocks';

const { touchline, calcioWire, diarioBalon } = sampleSources;

function buildFilters(overrides: Partial<ContentFilters> = {}): ContentFilters {
  return {
    blockedTopicIds: new Set(),
    blockedSourceIds: new Set(),
    languages: ['en'],
    hideOtherLanguages: false,
    ...overrides,
  };
}

const touchlineArticle = buildArticle({
  source: touchline,
  imageUrl: 'https://the-touchline.example/photo.jpg',
});
const calcioArticle = buildArticle({ source: calcioWire });
const spanishArticle = buildArticle({ source: diarioBalon });

describe('source blocks', () => {
  const filters = buildFilters({ blockedSourceIds: new Set([touchline.id]) });
  const calcioFee = { sourceId: calcioWire.id, amount: 55e6, currency: 'GBP' };
  const cluster = buildCluster({
    articles: [touchlineArticle, calcioArticle],
    stageArticle: touchlineArticle,
    fees: [{ sourceId: touchline.id, amount: 58e6, currency: 'GBP' }, calcioFee],
  });

  it('hides a cluster when every source is blocked', () => {
    expect(applyBlocks(buildCluster({ articles: [touchlineArticle] }), filters)).toBeNull();
  });

  it.each([
    ['leadArticle', calcioArticle],
    ['articles', [calcioArticle]],
    ['sourceCount', 1],
    ['imageUrl', undefined],
    ['stageArticle', undefined],
    ['fees', [calcioFee]],
  ])('leaves the blocked source out of %s', (property, expected) => {
    expect(applyBlocks(cluster, filters)).toHaveProperty(property, expected);
  });
});

describe('topic blocks', () => {
  const filters = buildFilters({ blockedTopicIds: new Set([sampleTopics.chelsea.id]) });
  const blockedCluster = buildCluster({ topics: [sampleTopics.arsenal, sampleTopics.chelsea] });

  it('removes each cluster with a blocked topic and keeps the order of the rest', () => {
    const [first, last] = [buildCluster(), buildCluster()];

    const actual = filterBlockedClusters([first, blockedCluster, last], filters);

    expect(actual.map(({ cluster }) => cluster)).toEqual([first, last]);
  });

  it('does not apply to a cluster that the reader opens directly', () => {
    expect(removeBlockedSources(blockedCluster, filters)).not.toBeNull();
  });
});

describe('languages', () => {
  const bilingualCluster = buildCluster({ articles: [spanishArticle, calcioArticle] });
  const spanishCluster = buildCluster({ articles: [spanishArticle] });

  it.each([
    [['en'], calcioArticle],
    [['es', 'en'], spanishArticle],
    [['sv', 'en'], calcioArticle],
  ])('leads with the first available of %j', (languages, expected) => {
    expect(applyBlocks(bilingualCluster, buildFilters({ languages }))?.leadArticle).toBe(expected);
  });

  it('shows a cluster in another language by default', () => {
    expect(applyBlocks(spanishCluster, buildFilters())?.leadArticle).toBe(spanishArticle);
  });

  it('hides a cluster in another language when hideOtherLanguages is set', () => {
    expect(applyBlocks(spanishCluster, buildFilters({ hideOtherLanguages: true }))).toBeNull();
  });
});

describe('without blocks', () => {
  it('counts a source with several articles once', () => {
    const cluster = buildCluster({
      articles: [touchlineArticle, calcioArticle, buildArticle({ source: touchline })],
    });

    expect(applyBlocks(cluster, buildFilters())?.sourceCount).toBe(2);
  });

  it("uses another source's image when the lead article has none", () => {
    const cluster = buildCluster({ articles: [calcioArticle, touchlineArticle] });

    expect(applyBlocks(cluster, buildFilters())?.imageUrl).toBe(touchlineArticle.imageUrl);
  });
});
