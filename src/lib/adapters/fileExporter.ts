export type FileExporter = object;
