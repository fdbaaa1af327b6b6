import type { DeviceLocation } from '@/lib/adapters/deviceLocation';
import type { Position } from '@/lib/geometry';

import { LISBON } from '../testing/positions';
import { createFakePermission, type FakePermission } from './permission';

export interface FakeDeviceLocation extends DeviceLocation {
  permission: FakePermission;
  /** Moves the phone, which starts in Lisbon. With null it gets no fix. */
  setPosition(position: Position | null): void;
}

export function createFakeDeviceLocation(): FakeDeviceLocation {
  const permission = createFakePermission();
  let currentPosition: Position | null = LISBON;
  return {
    permission,
    async getCurrentPosition() {
      const status = await permission.get();
      if (status !== 'granted') throw new Error(`location permission is ${status}`);
      if (!currentPosition) throw new Error('current location is unavailable');
      return currentPosition;
    },
    setPosition(position) {
      currentPosition = position;
    },
  };
}
