export const csvExports = {
  export: 'Export to CSV',
  preparing: 'Preparing the export',
};
