/** A form section with a row for each of `holes`, whose fields are named `holes.{index}.{key}`. */
export const describeHoleTable = (holes, columns) => ({
  rowHeading: 'Hole',
  columns: columns.map(({ heading }) => heading),
  rows: holes.map(({ number }, index) => ({
    label: number,
    fields: columns.map(({ key, heading, ...field }) => ({
      name: `holes.${index}.${key}`,
      label: `Hole ${number} ${heading.toLowerCase()}`,
      type: 'integer',
      ...field,
    })),
  })),
});
