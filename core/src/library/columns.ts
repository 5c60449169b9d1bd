/** One field of every row: its distinct values, and for each row the index of its value. */
interface Column<Row> {
  field: keyof Row;
  values: Row[keyof Row][];
  valueIndexes: Uint32Array;
}

/** JSON objects in dictionary-encoded columns, which hold each field name and value only once. */
export interface ColumnTable<Row> {
  rowCount: number;
  /** As JSON, because V8 copies a parsed object faster than a structured clone. */
  firstRow: string;
  /** Only the fields whose value differs between rows. */
  columns: Column<Row>[];
}

export function encodeColumns<Row extends object>(rows: readonly Row[]): ColumnTable<Row> {
  const fields = new Set<keyof Row>();
  for (const row of rows) {
    for (const field in row) fields.add(field);
  }
  const columns = [...fields].map((field) => encodeColumn(rows, field));
  return {
    rowCount: rows.length,
    firstRow: JSON.stringify(rows[0] ?? {}),
    columns: columns.filter(({ values }) => values.length > 1),
  };
}

/** Rows with equal arrays or objects in a field share one instance. */
export function decodeColumns<Row>({ rowCount, firstRow, columns }: ColumnTable<Row>): Row[] {
  const template = JSON.parse(firstRow) as Row;
  const rows: Row[] = [];
  while (rows.length < rowCount) rows.push({ ...template });
  for (const column of columns) decodeColumn(rows, column);
  return rows;
}

function encodeColumn<Row>(rows: readonly Row[], field: keyof Row): Column<Row> {
  const values: Row[keyof Row][] = [];
  const primitiveIndexes = new Map<unknown, number>();
  const objectIndexes = new Map<unknown, number>();
  const valueIndexes = rows.map(({ [field]: value }) => {
    const isObject = typeof value === 'object' && value !== null;
    const indexesByKey = isObject ? objectIndexes : primitiveIndexes;
    const key = isObject ? JSON.stringify(value) : value;
    let valueIndex = indexesByKey.get(key);
    if (valueIndex === undefined) {
      valueIndex = values.length;
      values.push(value);
      indexesByKey.set(key, valueIndex);
    }
    return valueIndex;
  });
  return { field, values, valueIndexes: new Uint32Array(valueIndexes) };
}

function decodeColumn<Row>(rows: Row[], { field, values, valueIndexes }: Column<Row>): void {
  rows.forEach((row, rowIndex) => {
    row[field] = values[valueIndexes[rowIndex] ?? 0] as Row[keyof Row];
  });
}
