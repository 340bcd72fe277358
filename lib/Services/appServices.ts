import type {Adapters} from '../../types/Adapters';
import {type CoreServices, createCoreServices} from './coreServices';
import {
  createDataExportService,
  type DataExportService,
} from './dataExportService';
import {
  createLiveUpdateService,
  type LiveUpdateService,
} from './liveUpdateService';
import {
  createUploadQueueService,
  type UploadQueueService,
} from './uploadQueueService';

export interface Services extends CoreServices {
  dataExport: DataExportService;
  liveUpdates: LiveUpdateService;
  uploadQueue: UploadQueueService;
}

export async function createServices(
  adapters: Adapters,
  apiUrl: string,
): Promise<Services> {
  const core = await createCoreServices(adapters, apiUrl);
  return {
    ...core,
    dataExport: createDataExportService(core),
    liveUpdates: createLiveUpdateService(core),
    uploadQueue: await createUploadQueueService(core),
  };
}
