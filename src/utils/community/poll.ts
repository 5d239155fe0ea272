import type { PollOption, Post } from '../../api';

export function countVotes(options: PollOption[]): number {
  return options.reduce((total, option) => total + option.voteCount, 0);
}

/**
 * Returns a whole percentage per option, by the largest remainder method. Tied options
 * are rounded together, so a tie never shows a winner; only then is the sum below 100.
 */
export function computePercentages(options: PollOption[]): number[] {
  const totalVotes = countVotes(options);
  if (totalVotes === 0) {
    return options.map(() => 0);
  }
  const floors = options.map(({ voteCount }) => Math.floor((voteCount * 100) / totalVotes));
  const remainders = options.map(({ voteCount }) => (voteCount * 100) % totalVotes);
  const unassignedPoints = floors.reduce((points, floor) => points - floor, 100);

  // The points go to the largest remainders, and between equal remainders to the most votes.
  return floors.map((floor, index) => {
    const rank = options.filter(
      (other, otherIndex) =>
        (remainders[otherIndex] - remainders[index] ||
          other.voteCount - options[index].voteCount) >= 0,
    ).length;
    return rank <= unassignedPoints ? floor + 1 : floor;
  });
}

function changeVoteCount(options: PollOption[], optionId: string, change: number): PollOption[] {
  return options.map(option =>
    option.id === optionId ? { ...option, voteCount: option.voteCount + change } : option,
  );
}

/** Returns `poll` unchanged when it already has the member's vote. */
export function addVote(poll: Post, optionId: string): Post {
  return poll.votedOptionId
    ? poll
    : { ...poll, votedOptionId: optionId, options: changeVoteCount(poll.options, optionId, 1) };
}

/** Reverses `addVote`. */
export function removeVote(poll: Post, optionId: string): Post {
  return poll.votedOptionId === optionId
    ? { ...poll, votedOptionId: undefined, options: changeVoteCount(poll.options, optionId, -1) }
    : poll;
}
