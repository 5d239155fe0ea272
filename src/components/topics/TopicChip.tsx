import type { Topic } from '../../api';
import { getShortName } from '../../utils/topics';
import { ClubShield } from '../artwork';
import { Chip, type ChipProps } from '../ui';

interface TopicChipProps extends Omit<ChipProps, 'label' | 'leading' | 'icon'> {
  topic: Topic;
}

export function TopicChip({ topic, ...chipProps }: TopicChipProps) {
  return (
    <Chip
      label={getShortName(topic)}
      leading={topic.kind === 'club' && <ClubShield topic={topic} size={14} />}
      {...chipProps}
    />
  );
}
