import type { PhotoLibrary } from '@/lib/adapters/photoLibrary';

export type FakePhotoLibrary = PhotoLibrary;

export function createFakePhotoLibrary(_sampleLibraryUrl?: string): FakePhotoLibrary {
  return {};
}
