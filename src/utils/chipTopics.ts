import type { Cluster, Topic } from '../api';
import { spacing } from '../styles';
import { STAGE_LABELS } from './stages';
import { getShortName } from './topics';

// Estimated widths in points. Measuring instead would render every recycled row twice.
const CHARACTER_WIDTH = 6.6;
const STAGE_CHIP_PADDING = 29;
const TOPIC_CHIP_PADDING = 44;
const COMMENT_ICON_WIDTH = 28;

/**
 * Returns the topics for a card's chips: two when both names fit the row, and otherwise one.
 * Clubs come first, because the headline already names the player.
 */
export function selectChipTopics(
  { topics, stage, commentCount }: Pick<Cluster, 'topics' | 'stage' | 'commentCount'>,
  { width, fontScale }: { width: number; fontScale: number },
): Topic[] {
  const clubs = topics.filter(topic => topic.kind === 'club');
  const chipTopics = [...clubs, ...topics.filter(topic => topic.kind !== 'club')].slice(0, 2);
  const estimateTextWidth = (text: string) => text.length * CHARACTER_WIDTH * fontScale;

  const itemWidths = [
    stage ? STAGE_CHIP_PADDING + estimateTextWidth(STAGE_LABELS[stage]) : 0,
    ...chipTopics.map(topic => TOPIC_CHIP_PADDING + estimateTextWidth(getShortName(topic))),
    commentCount > 0 ? COMMENT_ICON_WIDTH + estimateTextWidth(String(commentCount)) : 0,
  ];
  const rowWidth = itemWidths.reduce((sum, itemWidth) => sum + itemWidth, 2 * spacing.gutter);
  return rowWidth <= width ? chipTopics : chipTopics.slice(0, 1);
}
