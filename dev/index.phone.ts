import '../src/services/installSecureRandom';
import { NativeModules } from 'react-native';
import { nativeServices } from '../src/app/nativeServices';
import { registerApp } from '../src/app/registerApp';
import { setUpPhoneDeviceServices } from './fakes/phoneDeviceServices';

const DEV_SERVER_PORT = 8080;

// The dev server runs on the machine that served this bundle.
const bundleUrl: string = NativeModules.SourceCode.getConstants().scriptURL;

registerApp({
  ...nativeServices,
  ...setUpPhoneDeviceServices(),
  apiBaseUrl: `http://${new URL(bundleUrl).hostname}:${DEV_SERVER_PORT}`,
});
