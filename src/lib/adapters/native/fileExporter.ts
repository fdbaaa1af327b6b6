import type { FileExporter } from '../fileExporter';

export function createNativeFileExporter(): FileExporter {
  return {};
}
