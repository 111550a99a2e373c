import { createContext, useContext } from 'react';

import type { Services } from '@/app/services/services';
import type { AppStore } from '@/app/store/appStore';

export const ServicesContext = createContext<Services | null>(null);
export const StoreContext = createContext<AppStore | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext ancestor');
  return services;
}

export function useAppStore(): AppStore {
  const store = useContext(StoreContext);
  if (!store) throw new Error('useAppStore requires a StoreContext ancestor');
  return store;
}
