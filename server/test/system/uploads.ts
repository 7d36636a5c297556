import { request as createRequest } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';

const RECEIVE_DELAY_MS = 100;

/** Returns 64 KB of PDF that differ for each `marker`. */
export function createPdf(marker: string): Buffer<ArrayBuffer> {
  return Buffer.concat([Buffer.from('%PDF-1.4\n'), Buffer.alloc(64_000, marker)]);
}

export function describePdf(marker: string) {
  return { fileName: marker, mimeType: 'application/pdf', sizeBytes: createPdf(marker).length };
}

/** Sends the first half of `bytes`, and returns the request while the server waits for the rest. */
export async function startPartialUpload(url: string, bytes: Buffer) {
  const request = createRequest(url, { method: 'PUT', headers: { 'Content-Length': bytes.length } });
  // The connection is meant to break.
  request.on('error', () => request.destroy());
  request.write(bytes.subarray(0, bytes.length / 2));
  await sleep(RECEIVE_DELAY_MS);
  return request;
}
