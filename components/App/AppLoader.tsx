import {useEffect, useState} from 'react';
import {useErrorBoundary} from 'react-error-boundary';
import {createServices, type Services} from '../../lib/Services/appServices';
import type {Adapters} from '../../types/Adapters';
import AppShell from './AppShell';

export interface AppProps {
  adapters: Adapters;
  apiUrl: string;
}

// Android remounts the app when it recreates its activity. Services outlive
// that, so that only one upload queue ever runs.
const servicesByAdapters = new WeakMap<Adapters, Promise<Services>>();

function loadServices(adapters: Adapters, apiUrl: string): Promise<Services> {
  const services =
    servicesByAdapters.get(adapters) ?? createServices(adapters, apiUrl);
  servicesByAdapters.set(adapters, services);
  services.catch(() => servicesByAdapters.delete(adapters));
  return services;
}

/** Restores the stored session, cache and upload queue, then shows the app. */
export default function AppLoader({adapters, apiUrl}: AppProps) {
  const {showBoundary} = useErrorBoundary();
  const [services, setServices] = useState<Services | null>(null);

  useEffect(() => {
    loadServices(adapters, apiUrl).then(setServices, showBoundary);
  }, [adapters, apiUrl, showBoundary]);

  return services && <AppShell services={services} />;
}
