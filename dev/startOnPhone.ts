import Constants from 'expo-constants';

import { createDeviceAdapters } from '@/lib/adapters/native/createDeviceAdapters';
import { registerApp } from '@/registerApp';

import { createFakeVendorAdapters } from './fakes/createFakeVendorAdapters';
import { API_PORT } from './ports';

// The API runs on the computer that serves the bundle.
const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
const apiUrl = `http://${hostname}:${API_PORT}`;

registerApp({
  apiUrl,
  ...createDeviceAdapters(),
  // The fakes listen on loopback only, so the development API serves the routes that phones need.
  ...createFakeVendorAdapters(`${apiUrl}/fakes`),
});
