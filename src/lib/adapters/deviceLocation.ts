import type { Position } from '../geometry';
import type { Permission } from './permission';

export interface DeviceLocation {
  permission: Permission;
  /** Requires `permission`. Rejects if location services are off or the phone gets no fix. */
  getCurrentPosition(): Promise<Position>;
}
