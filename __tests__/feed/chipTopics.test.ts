import { buildCluster } from '../../dev/inMemoryApi/builders';
import { sampleTopics } from '../../dev/inMemoryApi/sampleCatalog';
import { selectChipTopics } from '../../src/utils/chipTopics';

const { varela, realMadrid, sporting, laLiga } = sampleTopics;

describe('selectChipTopics', () => {
  const cluster = buildCluster({
    topics: [varela, realMadrid, sporting, laLiga],
    stage: 'confirmed',
    commentCount: 3,
  });

  it.each([
    ['both clubs when they fit', { width: 390, fontScale: 1 }, [realMadrid, sporting]],
    ['one club on a small phone', { width: 320, fontScale: 1 }, [realMadrid]],
    ['one club with large text', { width: 390, fontScale: 1.5 }, [realMadrid]],
  ])('selects %s', (_name, windowDimensions, expected) => {
    expect(selectChipTopics(cluster, windowDimensions)).toEqual(expected);
  });

  it('fits a club by its shortName', () => {
    const topics = [
      realMadrid,
      { ...sporting, name: 'Sporting Clube de Portugal', shortName: 'Sporting' },
    ];

    expect(selectChipTopics({ ...cluster, topics }, { width: 390, fontScale: 1 })).toEqual(topics);
  });
});
