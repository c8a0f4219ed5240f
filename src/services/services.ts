import type { AuthService } from './auth/authService';
import type { BabyService } from './babies/babyService';
import type { DeviceService } from './device/deviceService';
import type { EventService } from './events/eventService';
import type { NetworkService } from './network/networkService';
import type { ProfileService } from './profile/profileService';

export interface Clock {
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
  auth: AuthService;
  babies: BabyService;
  clock: Clock;
  device: DeviceService;
  events: EventService;
  network: NetworkService;
  profile: ProfileService;
  storage: KeyValueStorage;
}
