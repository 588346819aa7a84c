import type { ComponentType } from 'react';
import type { Schemas } from '@/lib/api/types';
import type { LocalFile } from '@/lib/api/uploads';
import type { TokenStorage } from '@/lib/auth/token-manager';
import type { FileStorage } from '@/lib/storage/types';

export interface DateTimePickerProps {
  title: string;
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`, by `mode`. */
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  onConfirm(value: string): void;
  onCancel(): void;
}

type NotificationListener = (notification: Schemas['Notification']) => void;

export interface PushGateway {
  /** Resolves to the notification permission status. */
  register(token: string): Promise<'granted' | 'denied'>;
  /** Returns a function that unsubscribes. */
  onReceive(listener: NotificationListener): () => void;
  /** Returns a function that unsubscribes. */
  onOpen(listener: NotificationListener): () => void;
}

/** What an entry point hands to `registerApp`. */
export interface AppServices {
  apiUrl: string;
  tokenStorage: TokenStorage;
  fileStorage: FileStorage;
  /** Open while it is mounted. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Resolves to the URI of an A4 PDF. */
  printToPdf(html: string): Promise<string>;
  /** Opens the share sheet for a copy of the file named `fileName`. */
  shareFile(file: LocalFile): Promise<void>;
  /** Themes what the system draws: the keyboard, pickers and dialogs. */
  setColorScheme(scheme: 'system' | 'light' | 'dark'): void;
  pushGateway?: PushGateway;
}

let appServices: AppServices | undefined;

export function setAppServices(services: AppServices): void {
  appServices = services;
}

export function getAppServices(): AppServices {
  if (!appServices) throw new Error('getAppServices was called before registerApp');
  return appServices;
}
