import type { Adapters } from '@/lib/adapters/adapters';
import type { FileExporter } from '@/lib/adapters/fileExporter';

export type FakeFileExporter = FileExporter;

export function createFakeFileExporter(_fetch: Adapters['fetch']): FakeFileExporter {
  return {};
}
