import { StyleSheet, View } from 'react-native';
import type { Post } from '../../api';
import { useCreateVote } from '../../hooks/community/useCreateVote';
import { useCanContribute } from '../../hooks/community/useMember';
import { useRequireSignIn } from '../../hooks/useRequireSignIn';
import { computePercentages } from '../../utils/community/poll';
import { PollOptionRow } from './PollOptionRow';

export function Poll({ poll }: { poll: Post }) {
  const canContribute = useCanContribute();
  const requireSignIn = useRequireSignIn();
  const { mutate: createVote } = useCreateVote();
  const percentages = poll.votedOptionId ? computePercentages(poll.options) : undefined;

  return (
    <View accessibilityRole="radiogroup" accessibilityLabel={poll.title} style={styles.poll}>
      {/* The key remounts the options of a recycled row, so that its bars don't animate. */}
      {poll.options.map((option, index) => (
        <PollOptionRow
          key={option.id}
          text={option.text}
          percentage={percentages?.[index]}
          isVoted={option.id === poll.votedOptionId}
          disabled={!canContribute || poll.status === 'hidden'}
          onPress={() =>
            requireSignIn('vote on this poll', () =>
              createVote({ postId: poll.id, optionId: option.id }),
            )
          }
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  poll: { gap: 6 },
});
