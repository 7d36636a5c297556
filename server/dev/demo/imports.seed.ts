import { applyNextBatch, confirmImport } from '../../src/modules/imports/apply.service.ts';
import { getImport } from '../../src/modules/imports/imports.service.ts';
import { createImport, receiveImportFile } from '../../src/modules/imports/preview.service.ts';
import { DEMO_PEOPLE } from './people.ts';
import type { Seeder } from './seeder.ts';

const SEASONAL_STAFF_LINES = [
  'Email,Name,Kind,Region',
  'yara.haddad@example.com,Yara Haddad,partner,Region North',
  'wen.zhao@example.com,Wen Zhao,partner,Region North',
  'zoltan.varga@example.com,Zoltán Varga,partner,Region North',
];

const STAFF_LIST_LINES = [
  'Harborline staff list',
  '',
  'Work e-mail;Full name;Kind;Phone;Date of birth;Region;Cost centre',
  'conceicao.dias@example.com;Conceição Dias;employee;+1 202 555 0161;14/03/1988;Region South;4100',
  'sule.aydin@example.com;Şule Aydın;employee;+1 202 555 0162;02/11/1994;Region Islands;4100',
  'minjun.park@example.com;Park Min-jun;partner;;27/06/1979;Region North | Region Islands;5200',
  'omar.said@example;Omar Said;employee;;;Region South;4100',
  'greta.lind@example.com;Greta Lind;intern;;31/04/2003;Region North;5200',
];

/** Lists the demo company without its last four people, and moves two others to a new region. */
function listCurrentStaff(): string[] {
  return [...DEMO_PEOPLE].slice(0, -4).map(([username, { name }], index) => {
    const changedCells = index === 7 || index === 9 ? `;;+1 202 555 017${index};;Region Islands` : '';
    return `${username}@example.com;${name}${changedCells}`;
  });
}

async function uploadFile(
  seeder: Seeder,
  dayOffset: number,
  fileName: string,
  lines: string[],
): Promise<string> {
  const bytes = Buffer.from(lines.join('\r\n'));
  const context = seeder.createActorContext('alex', dayOffset);
  const { id } = await createImport(context, { fileName, sizeBytes: bytes.length });
  await receiveImportFile(context, id, [bytes]);
  return id;
}

export async function seedImports(seeder: Seeder): Promise<void> {
  const completedId = await uploadFile(seeder, -0.5, 'Seasonal staff.csv', SEASONAL_STAFF_LINES);
  await seeder.runAs('alex', -0.5, (context) => confirmImport(context, completedId, []));
  const context = seeder.createActorContext('alex', -0.5);
  while ((await getImport(context, completedId)).status !== 'completed') {
    await applyNextBatch(context, completedId);
  }

  await uploadFile(seeder, 0, 'HR staff list.csv', [...STAFF_LIST_LINES, ...listCurrentStaff()]);
}
