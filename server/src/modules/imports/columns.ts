import { InvalidInputError } from '../../http/errors.ts';
import { createExcerpt } from '../../lib/text.ts';
import { columnSchema, type Column } from './imports.schemas.ts';

const MAX_HEADER_LENGTH = 60;
const MAX_IGNORED_HEADER_COUNT = 100;

/** Normalised headers in order of preference: of "Email" and "Address", the first is the e-mail column. */
const HEADERS_BY_COLUMN: Record<Column, string[]> = {
  email: [
    'email',
    'emailaddress',
    'workemail',
    'workemailaddress',
    'businessemail',
    'companyemail',
    'enderecodeemail',
    'correo',
    'correoelectronico',
    'mail',
    'address',
  ],
  name: [
    'name',
    'fullname',
    'displayname',
    'employeename',
    'membername',
    'nomecompleto',
    'nombrecompleto',
    'nome',
    'nombre',
  ],
  firstName: ['firstname', 'givenname', 'forename', 'primeironome', 'nombredepila', 'nombres'],
  lastName: ['lastname', 'surname', 'familyname', 'sobrenome', 'apellido', 'apellidos'],
  kind: ['kind', 'membertype', 'accounttype', 'tipo'],
  phone: [
    'phone',
    'phonenumber',
    'mobile',
    'mobilephone',
    'mobilenumber',
    'telephone',
    'workphone',
    'celular',
    'telefone',
    'telefono',
  ],
  birthday: [
    'birthday',
    'dateofbirth',
    'birthdate',
    'dob',
    'datadenascimento',
    'cumpleanos',
    'fechadenacimiento',
    'aniversario',
  ],
  sector: ['sector', 'sectors', 'department', 'setor', 'departamento'],
  region: ['region', 'regions', 'regiao'],
  role: ['jobrole', 'jobroles', 'role', 'roles', 'jobtitle', 'cargo', 'puesto'],
  project: ['project', 'projects', 'projeto', 'proyecto'],
};

export interface Header {
  indexesByColumn: Map<Column, number>;
  ignoredHeaders: string[];
  cellCount: number;
}

/** Drops case, accents, spaces, punctuation and a note in brackets, as in "Phone (optional)". */
function normalizeHeader(header: string): string {
  return header
    .slice(0, MAX_HEADER_LENGTH)
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\(.*\)|[^\p{L}\p{N}]/gu, '');
}

function findColumns(normalizedHeaders: string[]): Map<Column, number> {
  const indexesByColumn = new Map<Column, number>();
  for (const column of columnSchema.options) {
    const header = HEADERS_BY_COLUMN[column].find((candidate) => normalizedHeaders.includes(candidate));
    if (header) {
      indexesByColumn.set(column, normalizedHeaders.indexOf(header));
    }
  }
  return indexesByColumn;
}

/** Returns the number of known columns in `cells`, or 0 when the e-mail column is not among them. */
export function scoreHeader(cells: string[]): number {
  const indexesByColumn = findColumns(cells.map(normalizeHeader));
  return indexesByColumn.has('email') ? indexesByColumn.size : 0;
}

export function parseHeader(cells: string[]): Header {
  const normalizedHeaders = cells.map(normalizeHeader);
  const indexesByColumn = findColumns(normalizedHeaders);
  // Beside "First name" and no "Last name", "Name" is the family name.
  const nameIndex = indexesByColumn.get('name');
  if (nameIndex !== undefined && normalizedHeaders[nameIndex] === 'name') {
    if (indexesByColumn.has('firstName') && !indexesByColumn.has('lastName')) {
      indexesByColumn.set('lastName', nameIndex).delete('name');
    }
  }
  // Beside a family name, the Portuguese and Spanish words for "name" mean the given name.
  if (nameIndex !== undefined && ['nome', 'nombre'].includes(normalizedHeaders[nameIndex] ?? '')) {
    if (indexesByColumn.has('lastName') && !indexesByColumn.has('firstName')) {
      indexesByColumn.set('firstName', nameIndex).delete('name');
    }
  }
  if (indexesByColumn.has('name') || !indexesByColumn.has('firstName') || !indexesByColumn.has('lastName')) {
    indexesByColumn.delete('firstName');
    indexesByColumn.delete('lastName');
  }

  for (const [column, index] of indexesByColumn) {
    const lastIndex = normalizedHeaders.findLastIndex((header) => header === normalizedHeaders[index]);
    if (lastIndex !== index) {
      throw new InvalidInputError(
        {
          [`columns.${column}`]: `columns ${index + 1} and ${lastIndex + 1} both have this header, expected one`,
        },
        'import_duplicate_column',
      );
    }
  }

  const usedIndexes = new Set(indexesByColumn.values());
  const ignoredHeaders = cells
    .filter((cell, index) => cell.trim() && !usedIndexes.has(index))
    .slice(0, MAX_IGNORED_HEADER_COUNT)
    .map((cell) => createExcerpt(cell, MAX_HEADER_LENGTH));
  return { indexesByColumn, ignoredHeaders, cellCount: cells.length };
}
