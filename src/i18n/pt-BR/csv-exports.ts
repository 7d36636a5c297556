import type * as en from '../en';

export const csvExports: typeof en.csvExports = {
  export: 'Exportar CSV',
  preparing: 'Preparando a exportação',
};
