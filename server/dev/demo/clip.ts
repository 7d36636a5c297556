import { readFile } from 'node:fs/promises';
import { uploadBytes } from '../../src/modules/media/uploads.service.ts';
import { POST_ILLUSTRATIONS } from './post-illustrations.ts';
import type { Seeder } from './seeder.ts';

// Six seconds of the greenFleet illustration in motion: H.264 baseline, 960 × 600, no sound.
const CLIP_URL = new URL('assets/green-fleet.mp4', import.meta.url);

/** Uploads the demo video with a poster and returns its file id. */
export async function uploadDemoClip(
  seeder: Seeder,
  posterSvg = POST_ILLUSTRATIONS.greenFleet,
): Promise<string> {
  const posterFileId = await seeder.uploadIllustration(posterSvg);
  const media = await uploadBytes(
    seeder.createActorContext('lia'),
    { fileName: 'green-fleet.mp4', mimeType: 'video/mp4', posterFileId },
    await readFile(CLIP_URL),
  );
  return media.fileId;
}
