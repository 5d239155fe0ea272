import { AppState } from 'react-native';
import { trackDeviceStatus } from '../../src/app/deviceStatus';
import { fakeNetInfo } from '../support/fakeNetInfo';

it('reads the connectivity again when the app returns to the foreground', async () => {
  const refresh = jest.spyOn(fakeNetInfo, 'refresh');
  await trackDeviceStatus();
  const [, emitAppState] = jest.mocked(AppState.addEventListener).mock.lastCall!;

  emitAppState('active');

  expect(refresh).toHaveBeenCalledTimes(1);
});
