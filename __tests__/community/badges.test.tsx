import { screen } from '@testing-library/react-native';
import { getTimeMinutesAgo } from '../../dev/inMemoryApi/builders';
import { buildBadge, buildMember, buildPost } from '../../dev/inMemoryApi/communityBuilders';
import type { Badge } from '../../src/api';
import { ProfileScreen } from '../../src/screens/profile/ProfileScreen';
import { selectFeaturedBadges } from '../../src/utils/community/badges';
import { fillField, pressButton } from '../support/interactions';
import { renderApp, renderScreen } from '../support/render';
import { signIn } from '../support/signIn';
import { createCommunityApi } from './support';

describe('selectFeaturedBadges', () => {
  const selectNames = (badges: Badge[]) => selectFeaturedBadges(badges).map(({ name }) => name);

  it('selects the next tier of each rule, nearest completion first', () => {
    const badges = [
      buildBadge({ name: 'Columnist', rule: 'posts', threshold: 10, progress: 1 }),
      buildBadge({ name: 'Regular', rule: 'comments', threshold: 10, progress: 9 }),
      buildBadge({ name: 'Commenter', rule: 'comments', threshold: 50, progress: 9 }),
    ];

    expect(selectNames(badges)).toEqual(['Regular', 'Columnist']);
  });

  it('puts the next badge after the two latest earned ones', () => {
    const badges = [
      buildBadge({ name: 'Oldest', awardedAt: getTimeMinutesAgo(3) }),
      buildBadge({ name: 'Latest', awardedAt: getTimeMinutesAgo(1) }),
      buildBadge({ name: 'Earlier', awardedAt: getTimeMinutesAgo(2) }),
      buildBadge({ name: 'Next' }),
    ];

    expect(selectNames(badges)).toEqual(['Latest', 'Earlier', 'Next', 'Oldest']);
  });
});

describe('Profile', () => {
  async function renderProfile() {
    const author = buildMember('northbank_nia');
    const api = createCommunityApi({ posts: [buildPost({ author, title: 'My own post' })] });
    signIn(api, author);
    await renderScreen(<ProfileScreen />, { api });
  }

  it.each(['Comments: 38', 'First post, Earned', 'Commenter, 38 of 50'])(
    'shows "%s"',
    async label => {
      await renderProfile();

      expect(await screen.findByLabelText(label)).toBeOnTheScreen();
    },
  );

  it("lists the member's posts", async () => {
    await renderProfile();

    expect(await screen.findByText('My own post')).toBeOnTheScreen();
  });

  it('lists the remaining badges under See all', async () => {
    await renderProfile();

    await pressButton('See all badges');

    expect(await screen.findByText('Add 100 tags')).toBeOnTheScreen();
  });
});

it('celebrates each badge that a post earns, one after the other', async () => {
  const api = createCommunityApi();
  const awardedBadges = [buildBadge({ name: 'First post' }), buildBadge({ name: 'First poll' })];
  api.post('/v1/posts', () => ({ post: buildPost(), awardedBadges }));
  signIn(api);
  await renderApp({ api, route: { name: 'Compose' } });
  await fillField('Title', 'My first post');
  await pressButton('Post');

  await pressButton('Badge earned: First post');

  expect(screen.getByRole('button', { name: 'Badge earned: First poll' })).toBeOnTheScreen();
});
