/** The fields of `values` that differ from `original`. Only these are sent, so others' edits stay. */
export const changedFields = (original, values) =>
  Object.fromEntries(
    Object.entries(values).filter(
      ([field, value]) => value !== undefined && value !== original[field],
    ),
  );
