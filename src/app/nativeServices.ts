import { apiBaseUrl } from '../../app.json';
import { PlaceholderAdCard } from '../components/feed/PlaceholderAdCard';
import { nativeDeviceServices } from '../services/nativeDeviceServices';
import { platformServices } from '../services/platformServices';
import type { Services } from '../services/Services';

export const nativeServices: Services = {
  ...platformServices,
  ...nativeDeviceServices,
  apiBaseUrl: apiBaseUrl.replace(/\/+$/, ''),
  ads: { AdCard: PlaceholderAdCard },
};
