import type { ComponentType } from 'react';
import type { BillingService, Send } from './billing';
import type { Bilingual } from '@/shared/language';
import type { Photo } from './photos/photo';

/** What an entry point hands to the app. */
export interface AppServices {
  /** Empty for the server that served the web app. */
  apiAddress: string;
  billing: (send: Send) => BillingService;
  /** Papers that a family can try before photographing their own. */
  samplePapers?: { title: Bilingual; load(): Promise<Photo> }[];
  /** Drawn above every screen. */
  Overlay?: ComponentType;
}

let handedIn: AppServices | undefined;

export function provideAppServices(services: AppServices) {
  handedIn = services;
}

export function appServices(): AppServices {
  if (!handedIn) throw new Error('The app was started without its services');
  return handedIn;
}
