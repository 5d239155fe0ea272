import { buildArticle, buildCluster, getTimeMinutesAgo } from '../../dev/inMemoryApi/builders';
import { sampleSources } from '../../dev/inMemoryApi/sampleCatalog';
import type { Article, Stage } from '../../src/api';
import { usePreferencesStore } from '../../src/store/preferencesStore';
import { describeLaterOutcome } from '../../src/utils/clusterChanges';
import { toVisibleCluster } from './helpers';

const { calcioWire, diarioBalon } = sampleSources;
const earlierArticle = buildArticle({ publishedAt: getTimeMinutesAgo(600) });
const spanishArticle = buildArticle({ source: diarioBalon, publishedAt: getTimeMinutesAgo(60) });
const laterArticle = buildArticle({ source: calcioWire, publishedAt: getTimeMinutesAgo(30) });

function buildDeal(articles: Article[], stageArticle: Article, stage: Stage = 'confirmed') {
  return toVisibleCluster(buildCluster({ articles, stage, stageArticle }));
}

describe('leadArticle', () => {
  it.each<Stage>(['confirmed', 'cancelled'])('does not predate the %s outcome', stage => {
    const deal = buildDeal([earlierArticle, spanishArticle, laterArticle], spanishArticle, stage);

    expect(deal.leadArticle).toBe(laterArticle);
  });

  it('can be a stageArticle that the listed articles omit', () => {
    expect(buildDeal([earlierArticle], laterArticle).leadArticle).toBe(laterArticle);
  });

  it('keeps its rank while the deal is open', () => {
    const deal = buildDeal([earlierArticle, laterArticle], laterArticle, 'agreed');

    expect(deal.leadArticle).toBe(earlierArticle);
  });

  it("stays in the reader's language when only another language has the outcome", () => {
    expect(buildDeal([spanishArticle, earlierArticle], spanishArticle).leadArticle).toBe(
      earlierArticle,
    );
  });
});

describe('describeLaterOutcome', () => {
  it('names the source of an outcome that the headline predates', () => {
    const deal = buildDeal([earlierArticle, spanishArticle], spanishArticle);

    expect(describeLaterOutcome(deal)).toBe('Update: done deal, says Diario Balón');
  });

  it('is empty when the headline reports the outcome', () => {
    expect(describeLaterOutcome(buildDeal([laterArticle], laterArticle))).toBe('');
  });

  it('does not name a blocked source', () => {
    usePreferencesStore.getState().setSourceBlocked(diarioBalon, true);

    expect(describeLaterOutcome(buildDeal([earlierArticle, spanishArticle], spanishArticle))).toBe(
      '',
    );
  });
});
