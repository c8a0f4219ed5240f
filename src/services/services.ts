import type { AccountService } from './account/accountService';
import type { AuthService } from './auth/authService';
import type { BabyService } from './babies/babyService';
import type { BillingService } from './billing/billingService';
import type { DeviceService } from './device/deviceService';
import type { EventImportService } from './eventImport/eventImportService';
import type { EventService } from './events/eventService';
import type { FileService } from './files/fileService';
import type { NetworkService } from './network/networkService';
import type { NotificationService } from './notifications/notificationService';
import type { ProfileService } from './profile/profileService';
import type { PushService } from './push/pushService';
import type { SharingService } from './sharing/sharingService';

interface Clock {
  getNow(): number;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/** Every outside system that the app uses. An entry point creates them and passes them to `<App>`. */
export interface Services {
  account: AccountService;
  auth: AuthService;
  babies: BabyService;
  billing: BillingService;
  clock: Clock;
  device: DeviceService;
  eventImport: EventImportService;
  events: EventService;
  files: FileService;
  network: NetworkService;
  notifications: NotificationService;
  profile: ProfileService;
  push: PushService;
  sharing: SharingService;
  storage: KeyValueStorage;
}
