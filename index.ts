import { createNativeAdapters } from '@/lib/adapters/native/createNativeAdapters';
import { registerApp } from '@/registerApp';

registerApp(createNativeAdapters());
