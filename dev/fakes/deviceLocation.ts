import type { DeviceLocation } from '@/lib/adapters/deviceLocation';

export type FakeDeviceLocation = DeviceLocation;

export function createFakeDeviceLocation(): FakeDeviceLocation {
  return {};
}
