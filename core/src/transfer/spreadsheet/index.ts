export { parseDelimitedText } from './files/delimitedText';
export { readWorkbook, type Workbook } from './files/workbook';
export { type Grid, sampleColumns } from './grid';
export { guessSheetMapping } from './guess/guessSheetMapping';
export * from './mapping';
export * from './meanings';
export * from './questions';
export { readSheet } from './read/readSheet';
