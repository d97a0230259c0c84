export { Faults } from './faults.ts';
export { sheetMessages } from './messages.ts';
export { looseKey, readSheet, type SheetRow } from './read-sheet.ts';
export { writeSheet } from './write-sheet.ts';
