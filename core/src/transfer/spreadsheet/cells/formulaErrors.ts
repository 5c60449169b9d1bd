/** Excel, Google Sheets and LibreOffice. A CSV has them in the language of the program. */
const ERROR_NAMES = `N/A REF! DIV/0! VALUE! NAME? NUM! NULL! SPILL! CALC! FIELD! BLOCKED! CONNECT!
  BUSY! UNKNOWN! PYTHON! GETTING_DATA ERROR! NV BEZUG! WERT! ZAHL! ÜBERLAUF! VALEUR! NOM? NOMBRE!
  NUL! N/D ¡REF! ¡DIV/0! ¡VALOR! ¿NOMBRE? ¡NUM! ¡NULO! RIF! VALORE! NOME? VALOR! NÚM! N/B VERW!
  DEEL/0! DELING.DOOR.0! WAARDE! NAAM? GETAL! Н/Д ССЫЛКА! ДЕЛ/0! ЗНАЧ! ИМЯ? ЧИСЛО!`;
const ERROR_TEXTS = new Set(ERROR_NAMES.split(/\s+/).map((name) => `#${name}`));
const LIBREOFFICE_ERROR_PATTERN = /^Err:\d{3}$/;

export function containsFormulaError(cells: readonly string[]): boolean {
  // One native search rules out most rows, without a call for each cell.
  const text = cells.join();
  return (text.includes('#') || text.includes('Err:')) && cells.some(isFormulaError);
}

export function isFormulaError(cell: string): boolean {
  const text = cell.trim();
  return ERROR_TEXTS.has(text) || LIBREOFFICE_ERROR_PATTERN.test(text);
}
