import { createContext, use, type ComponentType } from 'react';

import type { SqliteConnection } from '@/database/local-database';

import type { FeedService } from './feed-service';
import type { LocationService } from './location-service';
import type { MapViewProps } from './map-view';
import type { PlacesService } from './places-service';
import type { TransportService } from './transport-service';

export type RemoteServices = {
  transport: TransportService;
  places: PlacesService;
  feed: FeedService;
};

export type Confirmation = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
};

export type DateTimeFieldProps = {
  label: string;
  mode: 'date' | 'time';
  /** Epoch milliseconds, shown and edited in Berlin time. */
  value: number;
  minimum?: number;
  onChange: (value: number) => void;
};

export type DeviceServices = {
  openDatabase(): Promise<SqliteConnection>;
  location: LocationService;
  /** Calls the listener with the current state and with each change. Returns the unsubscriber. */
  subscribeToConnectivity(listener: (isOnline: boolean) => void): () => void;
  /** Asks before a destructive action. Resolves to true if the user confirms. */
  confirm(confirmation: Confirmation): Promise<boolean>;
  share(message: string): Promise<void>;
  openUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
  playHaptic(): void;
  /** Makes system dialogs and pickers follow the app's theme. */
  setColorScheme(scheme: 'light' | 'dark' | 'system'): void;
  MapView: ComponentType<MapViewProps>;
  DateTimeField: ComponentType<DateTimeFieldProps>;
};

export type Services = RemoteServices & DeviceServices;

export const ServicesContext = createContext<Services | undefined>(undefined);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices was called outside ServicesContext');
  return services;
}
