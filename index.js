import './src/services/installSecureRandom';
import { nativeServices } from './src/app/nativeServices';
import { registerApp } from './src/app/registerApp';

registerApp(nativeServices);
