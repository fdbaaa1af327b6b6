import type { Adapters } from '@/lib/adapters/adapters';
import type { FileExporter } from '@/lib/adapters/fileExporter';

export interface FakeFileExporter extends FileExporter {
  /** The archive's content. Empty if there is no archive. */
  chunks: Uint8Array[];
}

export function createFakeFileExporter(sendRequest: Adapters['fetch']): FakeFileExporter {
  const fake: FakeFileExporter = {
    chunks: [],
    async downloadArchive(url, { headers, signal, onProgress }) {
      const response = await sendRequest(new Request(url, { headers }), { signal });
      if (!response.ok || !response.body) throw new Error(`response has status ${response.status}`);
      const totalBytes = Number(response.headers.get('Content-Length') ?? -1);
      const reader = response.body.getReader();
      let bytesWritten = 0;
      for (let result = await reader.read(); !result.done; result = await reader.read()) {
        fake.chunks.push(result.value);
        bytesWritten += result.value.length;
        onProgress({ bytesWritten, totalBytes });
        if (signal.aborted) throw new Error('the download was aborted');
      }
      return 'file:///cache/waypost-export.zip';
    },
    async deleteArchive() {
      fake.chunks = [];
    },
  };
  return fake;
}
