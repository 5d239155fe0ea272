import { nativeServices } from './src/app/nativeServices';
import { registerApp } from './src/app/registerApp';

registerApp(nativeServices);
