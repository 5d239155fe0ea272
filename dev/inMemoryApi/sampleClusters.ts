import type { Cluster, Source } from '../../src/api';
import { buildArticle, buildCluster, getTimeMinutesAgo } from './builders';
import { sampleSources as sources, sampleTopics as topics } from './sampleCatalog';

type ArticleRow = [source: Source, ageMinutes: number, title: string, description?: string];

function buildSampleCluster(fields: Partial<Cluster>, rows: ArticleRow[]): Cluster {
  const articles = rows.map(([source, ageMinutes, title, description = '']) =>
    buildArticle({ source, title, description, publishedAt: getTimeMinutesAgo(ageMinutes) }),
  );
  return buildCluster({ ...fields, articles, stageArticle: articles[0] });
}

/** Invented stories, in feed order. */
export function buildSampleClusters(): Cluster[] {
  return [
    buildSampleCluster(
      {
        personName: 'Tiago Varela',
        topics: [topics.varela, topics.arsenal, topics.sporting, topics.premierLeague],
        stage: 'agreed',
        isProminent: true,
        fees: [
          { sourceId: sources.touchline.id, amount: 58_000_000, currency: 'GBP' },
          { sourceId: sources.calcioWire.id, amount: 55_000_000, currency: 'GBP' },
        ],
      },
      [
        [
          sources.touchline,
          180,
          'Arsenal agree £58m deal for Sporting winger Tiago Varela',
          'The 21-year-old is due in London on Monday for a medical after the clubs settled on add-ons.',
        ],
        [sources.calcioWire, 12, 'Sporting accept £55m Arsenal offer for Varela'],
        [sources.merseyPost, 31, 'Liverpool miss out as Varela picks Arsenal'],
        [sources.diarioBalon, 48, 'El Arsenal cierra un acuerdo por Tiago Varela'],
      ],
    ),
    buildSampleCluster(
      {
        personName: 'Jonas Lindqvist',
        topics: [topics.realMadrid, topics.dortmund, topics.laLiga],
        stage: 'confirmed',
      },
      [
        [
          sources.dailyWhistle,
          41,
          'Real Madrid confirm Jonas Lindqvist signing on five-year contract',
        ],
        [sources.touchline, 55, 'Lindqvist completes move from Dortmund to Real Madrid'],
      ],
    ),
    buildSampleCluster(
      {
        personName: 'Matteo Ferrante',
        topics: [topics.chelsea, topics.napoli, topics.premierLeague],
        stage: 'negotiating',
      },
      [[sources.calcioWire, 70, 'Chelsea open talks with Napoli over defender Matteo Ferrante']],
    ),
    buildSampleCluster(
      {
        personName: 'Emil Sørby',
        topics: [topics.liverpool, topics.premierLeague],
        stage: 'cancelled',
      },
      [[sources.merseyPost, 130, 'Liverpool pull out of race for Emil Sørby as price soars']],
    ),
    buildSampleCluster({ personName: 'Nico Almada', topics: [topics.napoli], stage: 'rumour' }, [
      [sources.dailyWhistle, 240, 'Napoli eye January move for Nico Almada'],
    ]),
  ];
}
