import { sampleTopics } from '../../dev/inMemoryApi/sampleCatalog';
import { describeTopic, getSurname } from '../../src/utils/topics';

describe('getSurname', () => {
  it.each([
    ['Kylian Mbappé', 'Mbappé'],
    ['Rodri', 'Rodri'],
    ['Virgil van Dijk', 'van Dijk'],
    ['Micky van de Ven', 'van de Ven'],
    ['Ben White', 'White'],
    ['Vinícius Júnior', 'Vinícius Júnior'],
  ])('shortens %s to %s', (fullName, expected) => {
    expect(getSurname(fullName)).toBe(expected);
  });
});

describe('describeTopic', () => {
  it("names a club's league", () => {
    expect(describeTopic(sampleTopics.arsenal)).toBe('Premier League');
  });

  it("names a player's position and country", () => {
    expect(describeTopic({ ...sampleTopics.varela, position: 'FW', country: 'Portugal' })).toBe(
      'Forward · Portugal',
    );
  });

  it('names the kind of a topic without details', () => {
    expect(describeTopic({ id: 'emil-sorby', name: 'Emil Sørby', kind: 'player' })).toBe('Player');
  });
});
