import type { OutgoingFile } from '../../src/services';

export async function readBlob(blob: Blob): Promise<Uint8Array> {
  return new Uint8Array(await blob.arrayBuffer());
}

export function createObjectUrl(chunks: readonly Uint8Array[], type: string): string {
  return URL.createObjectURL(new Blob([...chunks] as BlobPart[], { type }));
}

export function chooseFile(accept: string): Promise<File | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
      hidden: true,
    });
    input.onchange = input.oncancel = () => {
      resolve(input.files?.[0] ?? null);
      input.remove();
    };
    document.body.append(input);
    input.click();
  });
}

export function downloadFile({ name, mimeType, chunks }: OutgoingFile): Promise<void> {
  const href = createObjectUrl(chunks, mimeType);
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
  return Promise.resolve();
}
