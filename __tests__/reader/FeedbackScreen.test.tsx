import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { HttpError } from '../../dev/inMemoryApi/router';
import { renderApp } from '../support/render';
import { pressButton } from '../support/interactions';

async function renderDraft(text: string) {
  const environment = await renderApp({ route: { name: 'Feedback' } });
  await userEvent.paste(screen.getByLabelText('Your message'), text);
  return environment;
}

describe('FeedbackScreen', () => {
  it('sends the trimmed message', async () => {
    const { api } = await renderDraft('  Add Ligue 2  ');

    await pressButton('Send');

    await screen.findByText('Thanks for your feedback');
    expect(api.reader.feedbackMessages).toEqual(['Add Ligue 2']);
  });

  it.each([
    ['Write a message first', '   '],
    ['At most 2,000 characters', 'a'.repeat(2001)],
  ])('rejects a message with "%s"', async (expectedError, text) => {
    await renderDraft(text);

    await pressButton('Send');

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedError);
  });

  it('accepts 2,000 code points outside the Basic Multilingual Plane', async () => {
    await renderDraft('🥅'.repeat(2000));

    await pressButton('Send');

    expect(await screen.findByText('Thanks for your feedback')).toBeVisible();
  });

  it('keeps the text after a failure', async () => {
    const { api } = await renderDraft('Add Ligue 2');
    api.isReachable = false;

    await pressButton('Send');

    await screen.findByText("Couldn't reach the server");
    expect(screen.getByLabelText('Your message')).toHaveDisplayValue('Add Ligue 2');
  });

  it("shows the server's rate limit message", async () => {
    const { api } = await renderDraft('Add Ligue 2');
    api.post('/v1/feedback', () => {
      throw new HttpError(429, { code: 'rate_limited', message: 'Try again tomorrow.' });
    });

    await pressButton('Send');

    expect(await screen.findByRole('alert')).toHaveTextContent('Try again tomorrow.');
  });

  it('disables Send while offline', async () => {
    const { setOnline } = await renderDraft('Add Ligue 2');

    await setOnline(false);

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('asks before discarding a draft', async () => {
    await renderDraft('Add Ligue 2');

    await pressButton('Back');

    expect(await screen.findByText('Discard your message?')).toBeOnTheScreen();
  });

  it('closes when the draft is discarded', async () => {
    await renderDraft('Add Ligue 2');
    await pressButton('Back');

    await pressButton('Discard');

    await waitFor(() => expect(screen.queryByLabelText('Your message')).toBeNull());
  });
});
