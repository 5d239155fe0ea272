import type { Source, Topic } from '../../src/api';

function buildSource(id: string, name: string, language = 'en'): Source {
  return { id, name, domain: `${id}.example`, language };
}

function buildClub(
  id: string,
  name: string,
  code: string,
  colors: string[],
  leagueName: string,
): Topic {
  return { id, name, kind: 'club', code, colors, leagueName };
}

/** Invented publishers. */
export const sampleSources = {
  touchline: buildSource('the-touchline', 'The Touchline'),
  calcioWire: buildSource('calcio-wire', 'Calcio Wire'),
  merseyPost: buildSource('mersey-post', 'Mersey Post'),
  dailyWhistle: buildSource('daily-whistle', 'Daily Whistle'),
  diarioBalon: buildSource('diario-balon', 'Diario Balón', 'es'),
};

/** Real clubs and leagues, and an invented player. */
export const sampleTopics = {
  arsenal: buildClub('arsenal', 'Arsenal', 'ARS', ['#ef0107', '#ffffff'], 'Premier League'),
  chelsea: buildClub('chelsea', 'Chelsea', 'CHE', ['#034694', '#ffffff'], 'Premier League'),
  liverpool: buildClub('liverpool', 'Liverpool', 'LIV', ['#c8102e', '#f6eb61'], 'Premier League'),
  realMadrid: buildClub('real-madrid', 'Real Madrid', 'RMA', ['#ffffff', '#00529f'], 'La Liga'),
  dortmund: buildClub('dortmund', 'Dortmund', 'BVB', ['#fde100', '#000000'], 'Bundesliga'),
  napoli: buildClub('napoli', 'Napoli', 'NAP', ['#12a0d7', '#ffffff'], 'Serie A'),
  sporting: buildClub('sporting-cp', 'Sporting CP', 'SCP', ['#008057', '#ffffff'], 'Primeira Liga'),
  premierLeague: {
    id: 'premier-league',
    name: 'Premier League',
    kind: 'league',
    country: 'England',
  },
  laLiga: { id: 'la-liga', name: 'La Liga', kind: 'league', country: 'Spain' },
  varela: { id: 'tiago-varela', name: 'Tiago Varela', kind: 'player', position: 'FW' },
} satisfies Record<string, Topic>;
