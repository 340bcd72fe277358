import type {Adapters} from '../../types/Adapters';
import {type CoreServices, createCoreServices} from './coreServices';

export type Services = CoreServices;

export async function createServices(
  adapters: Adapters,
  apiUrl: string,
): Promise<Services> {
  return createCoreServices(adapters, apiUrl);
}
