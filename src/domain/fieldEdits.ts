import isEqual from 'fast-deep-equal';

export type FieldEdits<Fields> = {
  [Name in keyof Fields]?: { base_value: Fields[Name]; new_value: Fields[Name] } | null;
};

/** Returns an edit for each field of `newValues` that differs from `baseValues`. */
export function getFieldEdits<Fields extends object>(
  baseValues: NoInfer<Fields>,
  newValues: Fields,
): FieldEdits<Fields> {
  const edits: FieldEdits<Fields> = {};
  for (const name of Object.keys(newValues) as (keyof Fields)[]) {
    if (!isEqual(baseValues[name], newValues[name])) {
      edits[name] = { base_value: baseValues[name], new_value: newValues[name] };
    }
  }
  return edits;
}

/** Returns `record` with the new value of each edited field. */
export function applyFieldEdits<Fields extends object>(
  record: Fields,
  edits: FieldEdits<NoInfer<Fields>>,
): Fields {
  const result = { ...record };
  for (const name of Object.keys(edits) as (keyof Fields)[]) {
    const edit = edits[name];
    if (edit) {
      result[name] = edit.new_value;
    }
  }
  return result;
}
