import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import express from 'express';
import type { UploadTarget } from '../../../contracts/media';
import type { DiskMediaStoreOptions } from '../../../dev/fakes/diskMediaStore';
import type { MediaFault } from '../../../dev/fakes/mediaFault';
import { createMediaRouter } from '../../../dev/fakes/mediaServer';
import { setUpLoopbackServer } from './loopbackServer';

/** Serves a temporary media directory during the enclosing suite. Returns a getter of its location. */
export function setUpMediaServer(
  getFault: () => MediaFault = () => 'none',
): () => DiskMediaStoreOptions {
  const directory = mkdtempSync(join(tmpdir(), 'tillside-media-'));
  const getUrl = setUpLoopbackServer(express().use(createMediaRouter(directory, getFault)));
  afterAll(() => rmSync(directory, { recursive: true }));
  return () => ({ directory, baseUrl: getUrl() });
}

/** Uploads as the phone does. Resolves to the HTTP status. */
export async function uploadFile({ url, headers }: UploadTarget, content: Buffer): Promise<number> {
  const response = await fetch(url, { method: 'PUT', headers, body: new Uint8Array(content) });
  await response.body?.cancel();
  return response.status;
}

export async function downloadFile(url: string): Promise<Buffer> {
  const response = await fetch(url);
  if (!response.ok) {
    throw new Error(`GET ${url} failed with HTTP status ${response.status}`);
  }
  return Buffer.from(await response.arrayBuffer());
}
