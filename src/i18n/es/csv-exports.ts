import type * as en from '../en';

export const csvExports: typeof en.csvExports = {
  export: 'Exportar a CSV',
  preparing: 'Preparando la exportación',
};
