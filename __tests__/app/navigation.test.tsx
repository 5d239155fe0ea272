import { act, screen } from '@testing-library/react-native';
import { ScreenStackItem } from 'react-native-screens';
import { navigationRef } from '../../src/navigation/navigationRef';
import { useSignInFlowStore } from '../../src/store/signInStore';
import { renderApp } from '../support/render';
import { signIn } from '../support/signIn';

function listRouteNames(): string[] {
  return navigationRef.getRootState().routes.map(route => route.name);
}

describe('root stack', () => {
  it.each(['SignIn', 'Compose', 'Subscription'] as const)(
    'opens %s without a native modal, which would cover the toasts',
    async name => {
      await renderApp({ route: { name } });

      const presentations = screen
        .UNSAFE_getAllByType(ScreenStackItem)
        .map(item => item.props.stackPresentation);
      expect(new Set(presentations)).toEqual(new Set(['push']));
    },
  );

  it('does not reorder its routes when a topic is opened a second time', async () => {
    await renderApp({ route: { name: 'Topic', params: { topicId: 'arsenal' } } });
    await act(async () => navigationRef.navigate('Search'));

    await act(async () => navigationRef.navigate('Topic', { topicId: 'arsenal' }));

    expect(listRouteNames()).toEqual(['Tabs', 'Topic', 'Search', 'Topic']);
  });

  it('resumes the pending action as soon as the sign-in screens are removed', async () => {
    const { api } = await renderApp({ route: { name: 'SignIn' } });
    const pendingAction = jest.fn(listRouteNames);
    useSignInFlowStore.setState({ pendingAction });

    await act(async () => signIn(api));

    expect(pendingAction).toHaveReturnedWith(['Tabs']);
  });
});

describe('deep links', () => {
  it.each(['swoop://clusters/..%2Ffeed', 'swoop://posts/%3Fsort=newest'])(
    'ignores %s, whose id would change the request path',
    async url => {
      await renderApp({ url });

      expect(listRouteNames()).toEqual(['Tabs']);
    },
  );
});
