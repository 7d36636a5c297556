import { createFileItem } from '../../src/modules/files/admin-files.service.ts';
import { uploadBytes } from '../../src/modules/media/uploads.service.ts';
import { DEMO_DOCUMENTS, renderDocument, type DemoDocument } from './documents.ts';
import { NEW_CENTRE_ILLUSTRATIONS, SUMMER_PARTY_ILLUSTRATIONS } from './gallery-illustrations.ts';
import type { Seeder } from './seeder.ts';

type DemoFileItem = Omit<DemoDocument, 'format' | 'rows'>;

const GALLERIES: (DemoFileItem & { illustrations: string[] })[] = [
  {
    title: 'Summer party',
    directoryName: 'Photos',
    dayOffset: -2,
    illustrations: SUMMER_PARTY_ILLUSTRATIONS,
  },
  {
    title: 'Inside the new centre',
    directoryName: 'Photos',
    dayOffset: -12,
    tagNames: ['Region South', 'New centre'],
    illustrations: NEW_CENTRE_ILLUSTRATIONS,
  },
];

function publishItem(seeder: Seeder, kind: 'document' | 'gallery', item: DemoFileItem, fileIds: string[]) {
  const { title, directoryName, dayOffset, tagNames = [], isEmployeesOnly = false } = item;
  const tagIds = seeder.getTagIds(tagNames);
  return seeder.runAs('lia', dayOffset, (context) =>
    createFileItem(context, { kind, title, directoryName, fileIds, tagIds, isEmployeesOnly }),
  );
}

export async function seedFiles(seeder: Seeder): Promise<void> {
  for (const document of DEMO_DOCUMENTS) {
    const { mimeType, bytes } = await renderDocument(document);
    const fileName = `${document.title}.${document.format}`;
    const { fileId } = await uploadBytes(seeder.createActorContext('lia'), { fileName, mimeType }, bytes);
    await publishItem(seeder, 'document', document, [fileId]);
  }
  for (const gallery of GALLERIES) {
    const fileIds = await Promise.all(gallery.illustrations.map((svg) => seeder.uploadIllustration(svg)));
    await publishItem(seeder, 'gallery', gallery, fileIds);
  }
}
