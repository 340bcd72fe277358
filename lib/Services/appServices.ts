import type {Adapters} from '../../types/Adapters';
import {type CoreServices, createCoreServices} from './coreServices';
import {
  createLiveUpdateService,
  type LiveUpdateService,
} from './liveUpdateService';

export interface Services extends CoreServices {
  liveUpdates: LiveUpdateService;
}

export async function createServices(
  adapters: Adapters,
  apiUrl: string,
): Promise<Services> {
  const core = await createCoreServices(adapters, apiUrl);
  return {...core, liveUpdates: createLiveUpdateService(core)};
}
