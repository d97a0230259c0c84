export { columns as workshopColumns, requiredColumns } from './cells.ts';
export { importWorkshops, saveWorkshops } from './import-workshops.ts';
