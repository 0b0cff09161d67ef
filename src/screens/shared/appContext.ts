import { createContext } from 'react';
import type { Store } from '../../db/store';
import type { Services } from '../../services';
import { useRequiredContext } from '../../ui/requiredContext';

export const ServicesContext = createContext<Services | null>(null);
export const StoreContext = createContext<Store | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext);
}

export function useStore(): Store {
  return useRequiredContext(StoreContext);
}
