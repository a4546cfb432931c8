const MAX_LISTED_ERRORS = 40;

/** The content cannot be published. `errors` holds `{ record, field, message }` for each fault. */
export class ContentError extends Error {
  constructor(errors) {
    const lines = errors
      .slice(0, MAX_LISTED_ERRORS)
      .map(
        ({ record, field, message }) => `  ${[record, field, message].filter(Boolean).join(': ')}`,
      );
    if (errors.length > lines.length) lines.push(`  and ${errors.length - lines.length} more`);
    super(['Nothing was published:', ...lines].join('\n'));
    this.errors = errors;
  }
}

/** Identifies a record of the load file in an error: promotions[2] "Twilight golf". */
export function describeRecord(listName, index, input) {
  const location = `${listName}[${index}]`;
  if (Number.isInteger(input.number)) return `${location} (hole ${input.number})`;
  const title = input.title ?? input.name;
  return typeof title === 'string' ? `${location} ${JSON.stringify(title.slice(0, 60))}` : location;
}

export const toContentErrors = (record, issues) =>
  issues.map(({ path, message }) => ({ record, field: path.join('.'), message }));
