import { apiClient } from '../src/api/client';
import { createIdleWebSocket } from './fakes/idleWebSocket';
import { createInMemoryApi } from './inMemoryApi';
import { startPreview } from './preview/startPreview';

apiClient.defaults.adapter = createInMemoryApi().adapter;
startPreview({ createWebSocket: createIdleWebSocket });
