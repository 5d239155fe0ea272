import { buildPoll } from '../../dev/inMemoryApi/communityBuilders';
import { addVote, computePercentages, removeVote } from '../../src/utils/community/poll';

describe('computePercentages', () => {
  it.each([
    ['is 0 for every option without votes', [0, 0], [0, 0]],
    ['rounds to the nearest point', [693, 398, 193], [54, 31, 15]],
    ['sums to 100 where rounding each option gives 101', [336, 337, 327], [33, 34, 33]],
    ['sums to 100 where rounding each option gives 99', [334, 343, 323], [34, 34, 32]],
    ['gives tied options the same percentage', [1, 1, 1], [33, 33, 33]],
    ['sums to 100 when unequal options have equal remainders', [7, 1], [88, 12]],
    ['gives an option without votes no points', [2, 1, 0], [67, 33, 0]],
  ])('%s', (_name, voteCounts, expected) => {
    const options = voteCounts.map(voteCount => ({ id: '', text: '', voteCount }));

    expect(computePercentages(options)).toEqual(expected);
  });
});

it('ignores a second vote', () => {
  const poll = buildPoll();
  const votedPoll = addVote(poll, poll.options[0].id);

  expect(addVote(votedPoll, poll.options[1].id)).toBe(votedPoll);
});

it('restores the poll when a vote is removed', () => {
  const poll = buildPoll();
  const optionId = poll.options[0].id;

  expect(removeVote(addVote(poll, optionId), optionId)).toEqual(poll);
});
