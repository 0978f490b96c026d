import { createContext, useContext, type ComponentType } from 'react';

/** What an entry point hands to the app. */
export interface AppServices {
  /** Empty for the server that served the web app. */
  apiAddress: string;
  /** Drawn above every screen. */
  Overlay?: ComponentType;
}

export const AppServicesContext = createContext<AppServices | null>(null);

export function useAppServices(): AppServices {
  const services = useContext(AppServicesContext);
  if (!services) throw new Error('The app was started without its services');
  return services;
}
