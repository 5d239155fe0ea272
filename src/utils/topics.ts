import type { Topic, TopicKind } from '../api';

const TOPIC_KIND_LABELS: Record<TopicKind, string> = {
  club: 'Club',
  league: 'League',
  player: 'Player',
  general: 'Topic',
};

const POSITION_LABELS: Record<string, string | undefined> = {
  GK: 'Goalkeeper',
  DF: 'Defender',
  MF: 'Midfielder',
  FW: 'Forward',
};

const SURNAME_PARTICLE = /^(al|ben|da|de|del|della|den|di|dos|el|la|le|lo|mac|ten|ter|van|von)$/i;
const GENERATIONAL_SUFFIX = /^(jr\.?|j[uú]nior)$/i;

/** Returns the line under a topic's name: "Premier League" or "Forward · Portugal". */
export function describeTopic(topic: Topic): string {
  const details = [POSITION_LABELS[topic.position ?? ''], topic.leagueName ?? topic.country];
  return details.filter(Boolean).join(' · ') || TOPIC_KIND_LABELS[topic.kind];
}

/** Returns the name for a chip or tile: "Man Utd" for Manchester United. */
export function getShortName(topic: Topic): string {
  return topic.shortName ?? topic.name;
}

/** Returns the part of `fullName` that is printed on a shirt: "van Dijk", "Vinícius Júnior". */
export function getSurname(fullName: string): string {
  const words = fullName.trim().split(/\s+/);
  const particleIndex = words.findIndex((word, index) => index > 0 && SURNAME_PARTICLE.test(word));
  if (particleIndex > 0) {
    return words.slice(particleIndex).join(' ');
  }
  const hasSuffix = GENERATIONAL_SUFFIX.test(words[words.length - 1]);
  return words.slice(hasSuffix ? -2 : -1).join(' ');
}
