/** Records with their field names written once, which halves their size. */
export interface Packed {
  fields: string[];
  rows: (unknown[] | null)[];
}

type Fields = Record<string, unknown>;

export function pack(records: readonly (object | null)[], leftOut: string[] = []): Packed {
  const found = new Set<string>();
  for (const record of records) for (const field in record) found.add(field);
  const fields = [...found].filter((field) => !leftOut.includes(field));
  const rows = records.map((record) => record && fields.map((field) => (record as Fields)[field]));
  return { fields, rows };
}

/** Reads what `pack` made and JSON carried, in which an absent field has become null. */
export function unpack<Value extends object | null>({ fields, rows }: Packed): Value[] {
  return rows.map((row) => {
    if (row === null) return null as Value;
    const record: Fields = {};
    fields.forEach((field, column) => {
      if (row[column] !== null) record[field] = row[column];
    });
    return record as Value;
  });
}
