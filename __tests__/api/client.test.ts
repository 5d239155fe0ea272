import { createInMemoryApi, type InMemoryApi } from '../../dev/inMemoryApi';
import { HttpError } from '../../dev/inMemoryApi/router';
import { describeError, listSources } from '../../src/api';
import { apiClient } from '../../src/api/client';
import { configureApiClient } from '../../src/app/configureApiClient';
import { useSessionStore } from '../../src/store/sessionStore';
import { signIn } from '../support/signIn';

const unauthorizedError = new HttpError(401, { code: 'unauthorized', message: 'Sign in again.' });
let api: InMemoryApi;

beforeEach(() => {
  api = createInMemoryApi();
  apiClient.defaults.adapter = api.adapter;
  configureApiClient('http://api.test');
});

function sendFailingRequest(error: HttpError, beforeResponse = () => {}) {
  api.get('/v1/sources', () => {
    beforeResponse();
    throw error;
  });
  return listSources().catch(describeError);
}

describe('requests', () => {
  it('separates array values with commas and encodes text', () => {
    const params = { topicIds: ['arsenal', 'chelsea'], q: 'Sørby & co', cursor: undefined };

    expect(apiClient.getUri({ url: '/v1/feed', params })).toBe(
      'http://api.test/v1/feed?topicIds=arsenal%2Cchelsea&q=S%C3%B8rby%20%26%20co',
    );
  });

  it("sends the session's token", async () => {
    const { token } = signIn(api);

    await listSources();

    expect(api.requests[0].token).toBe(token);
  });

  it('sends no Authorization header when signed out', async () => {
    await listSources();

    expect(api.requests[0].headers).not.toHaveProperty('authorization');
  });
});

describe('a 401 response', () => {
  it('ends the session whose token was rejected', async () => {
    signIn(api);

    await sendFailingRequest(unauthorizedError);

    expect(useSessionStore.getState().token).toBeNull();
  });

  it('keeps a session that started after the request was sent', async () => {
    const { profile } = signIn(api);

    await sendFailingRequest(unauthorizedError, () =>
      useSessionStore.getState().startSession({ token: 'newer', profile }),
    );

    expect(useSessionStore.getState().token).toBe('newer');
  });
});

describe('describeError', () => {
  it("passes on a client error's message and field errors", async () => {
    const body = {
      code: 'invalid_input',
      message: 'Check the form.',
      fields: { title: 'Too short' },
    };

    expect(await sendFailingRequest(new HttpError(400, body))).toEqual({ ...body, status: 400 });
  });

  it.each([
    ['a server fault', new HttpError(500, { code: 'internal', message: 'query timeout' })],
    ["a proxy's own page", new HttpError(403, '<html>Forbidden</html>' as never)],
  ])('hides the text of %s', async (_name, error) => {
    expect(await sendFailingRequest(error)).toHaveProperty(
      'message',
      'Swoop is having trouble. Try again in a moment.',
    );
  });

  it('reports an unreachable server', async () => {
    api.isReachable = false;

    expect(await listSources().catch(describeError)).toHaveProperty(
      'message',
      "Couldn't reach the server",
    );
  });
});
