import type { DeviceLocation } from '../deviceLocation';

export function createNativeDeviceLocation(): DeviceLocation {
  return {};
}
