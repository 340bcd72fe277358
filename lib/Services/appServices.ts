import type {Adapters} from '../../types/Adapters';
import {
  type AccountDeletionService,
  createAccountDeletionService,
} from './accountDeletionService';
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
  accountDeletion: AccountDeletionService;
  dataExport: DataExportService;
  liveUpdates: LiveUpdateService;
  uploadQueue: UploadQueueService;
}

export async function createServices(
  adapters: Adapters,
  apiUrl: string,
): Promise<Services> {
  const core = await createCoreServices(adapters, apiUrl);
  const uploadQueue = await createUploadQueueService(core);
  return {
    ...core,
    accountDeletion: createAccountDeletionService(core, uploadQueue),
    dataExport: createDataExportService(core),
    liveUpdates: createLiveUpdateService(core),
    uploadQueue,
  };
}
