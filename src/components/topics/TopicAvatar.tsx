import Trophy from 'lucide-react-native/icons/trophy';
import { StyleSheet, View } from 'react-native';
import type { Topic } from '../../api';
import { radii } from '../../styles';
import { ClubShield, getKit, getMonogramColor, Monogram } from '../artwork';
import { Icon } from '../ui';

export function TopicAvatar({ topic, size }: { topic: Topic; size: number }) {
  switch (topic.kind) {
    case 'club':
      return <ClubShield topic={topic} size={size} />;
    case 'league':
      return (
        <View
          style={[
            styles.circle,
            { width: size, height: size, backgroundColor: getMonogramColor(topic.id) },
          ]}
        >
          <Icon icon={Trophy} size={size / 2} color="textStrong" />
        </View>
      );
    default:
      return <Monogram id={topic.id} name={topic.name} size={size} />;
  }
}

export function getTopicColor(topic: Topic): string {
  return topic.kind === 'league' ? getMonogramColor(topic.id) : getKit(topic).accent;
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
