import { startPreview } from './preview/startPreview';

startPreview();
