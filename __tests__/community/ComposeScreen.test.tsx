import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { CommunityScreen } from '../../src/screens/community/CommunityScreen';
import { fillField, listRequestBodies, pressButton } from '../support/interactions';
import { renderScreen } from '../support/render';
import { signIn } from '../support/signIn';
import { createCommunityApi, createErrorHandler } from './support';

const TITLE = 'Who should Arsenal sign up front?';

async function startStory() {
  const api = createCommunityApi();
  signIn(api);
  const environment = await renderScreen(<CommunityScreen />, { api });
  await pressButton('New post');
  await fillField('Title', TITLE);
  return environment;
}

async function startPoll() {
  const environment = await startStory();
  await userEvent.press(screen.getByRole('tab', { name: 'Poll' }));
  await fillField('Option 1', 'Emil Sørby');
  return environment;
}

it('returns to Community with the published story', async () => {
  await startStory();

  await pressButton('Post');

  expect(await screen.findByRole('button', { name: TITLE })).toBeOnTheScreen();
});

it('publishes the topic selected in the picker', async () => {
  const { api } = await startStory();
  await pressButton('Add topic');
  await pressButton('Add Arsenal');
  await screen.findByRole('button', { name: 'Remove Arsenal' });

  await pressButton('Post');

  await waitFor(() =>
    expect(listRequestBodies(api, '/v1/posts')).toMatchObject([{ topicIds: ['arsenal'] }]),
  );
});

it('shows "At least 2 options" for a poll with one option', async () => {
  await startPoll();

  await pressButton('Post');

  expect(await screen.findByText('At least 2 options')).toBeOnTheScreen();
});

it('clears the error on a duplicate when the other option changes', async () => {
  await startPoll();
  await fillField('Option 2', 'emil sørby');
  await pressButton('Post');
  await screen.findByText('Options must be different');

  await fillField('Option 1', 'Nobody');

  await waitFor(() =>
    expect(screen.queryByText('Options must be different')).not.toBeOnTheScreen(),
  );
});

it('offers no seventh option', async () => {
  await startPoll();

  for (let optionCount = 2; optionCount < 6; optionCount++) {
    await pressButton('Add option');
  }

  expect(screen.queryByRole('button', { name: 'Add option' })).not.toBeOnTheScreen();
});

it('publishes a poll without its removed option', async () => {
  const { api } = await startPoll();
  await fillField('Option 2', 'Removed');
  await pressButton('Add option');
  await fillField('Option 3', 'Nobody');
  await pressButton('Remove option 2');

  await pressButton('Post');

  await waitFor(() =>
    expect(listRequestBodies(api, '/v1/posts')).toMatchObject([
      { options: ['Emil Sørby', 'Nobody'] },
    ]),
  );
});

it("shows the server's message for a field", async () => {
  const { api } = await startStory();
  api.post(
    '/v1/posts',
    createErrorHandler(400, { fields: { title: 'Please remove the offensive language' } }),
  );

  await pressButton('Post');

  expect(await screen.findByText('Please remove the offensive language')).toBeOnTheScreen();
});

it('says when to try again after the daily limit', async () => {
  const { api } = await startStory();
  api.post('/v1/posts', createErrorHandler(429, { message: 'Try again in 3 hours.' }));

  await pressButton('Post');

  expect(await screen.findByText('Try again in 3 hours.')).toBeOnTheScreen();
});

it('repeats the same request, id included, after a failure', async () => {
  const { api } = await startStory();
  api.post('/v1/posts', createErrorHandler(503));
  await pressButton('Post');
  await screen.findByText(/Swoop is having trouble/);

  await pressButton('Post');

  await waitFor(() => expect(listRequestBodies(api, '/v1/posts')).toHaveLength(2));
  const [firstBody, secondBody] = listRequestBodies(api, '/v1/posts');
  expect(secondBody).toEqual(firstBody);
});

it('disables Post offline', async () => {
  const { setOnline } = await startStory();

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Post' })).toBeDisabled();
});

it('confirms that the draft is saved when Compose is closed', async () => {
  await startStory();

  await pressButton('Close');

  expect(await screen.findByText('Draft saved')).toBeOnTheScreen();
});

it('restores the draft after Compose is closed', async () => {
  await startPoll();
  await pressButton('Close');

  await pressButton('New post');

  expect(screen.getByLabelText('Option 1')).toHaveDisplayValue('Emil Sørby');
});

it('starts empty after a post is published', async () => {
  await startStory();
  await pressButton('Post');

  await pressButton('New post');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
});

it('starts empty after the draft is discarded', async () => {
  await startStory();
  await pressButton('Discard draft');
  await pressButton('Discard');
  await screen.findByText('0/140');
  await pressButton('Close');

  await pressButton('New post');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
});

it('empties the open form when another account signs in', async () => {
  const { api } = await startStory();

  await act(async () => signIn(api, { displayName: 'xg_tom' }));

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
});
