import { screen, waitFor } from '@testing-library/react-native';
import type { InMemoryApi } from '../../dev/inMemoryApi';
import { buildPost } from '../../dev/inMemoryApi/communityBuilders';
import { useDraftsStore } from '../../src/store/draftsStore';
import { fillField, pressButton } from '../support/interactions';
import { renderApp } from '../support/render';
import { signIn } from '../support/signIn';
import { createCommunityApi } from './support';

const ORIGINAL_TITLE = 'Varela is a bargin';
const EDITED_TITLE = 'Varela is a bargain';

const listTitles = (api: InMemoryApi) => api.community.posts.map(({ title }) => title);

/** Submits a draft without receiving a response, then edits it. */
async function editUnconfirmedDraft({ isPublished }: { isPublished: boolean }) {
  const api = createCommunityApi();
  signIn(api);
  await renderApp({ api, route: { name: 'Compose' } });
  await fillField('Title', ORIGINAL_TITLE);
  api.isReachable = false;
  await pressButton('Post');
  await screen.findByText("Couldn't reach the server");
  api.isReachable = true;
  if (isPublished) {
    const { id } = useDraftsStore.getState().postDraft!;
    api.community.posts = [buildPost({ id, title: ORIGINAL_TITLE })];
  }
  await fillField('Title', EDITED_TITLE);
  return api;
}

it('publishes an edited draft at once when its earlier version was not published', async () => {
  const api = await editUnconfirmedDraft({ isPublished: false });

  await pressButton('Post');

  await waitFor(() => expect(listTitles(api)).toEqual([EDITED_TITLE]));
});

describe('when the earlier version was published', () => {
  it.each([
    ['Replace it', [EDITED_TITLE]],
    ['Post this as well', [EDITED_TITLE, ORIGINAL_TITLE]],
  ])('"%s" leaves the posts %j', async (label, expectedTitles) => {
    const api = await editUnconfirmedDraft({ isPublished: true });
    await pressButton('Post');

    await pressButton(label);

    await waitFor(() => expect(listTitles(api)).toEqual(expectedTitles));
  });

  it('"Keep writing" returns to the edited draft', async () => {
    await editUnconfirmedDraft({ isPublished: true });
    await pressButton('Post');

    await pressButton('Keep writing');

    await waitFor(() => expect(screen.queryByText('Replace it')).not.toBeOnTheScreen());
    expect(screen.getByLabelText('Title')).toHaveDisplayValue(EDITED_TITLE);
  });
});
