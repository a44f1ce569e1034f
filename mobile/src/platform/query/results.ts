/**
 * A component hears only of the fields that were read, and its content reads them a frame later.
 * It would go on loading for ever after an outcome that came before that.
 */
export function hearingOutcome<Result extends object>(result: Result): Result {
  for (const field of ['data', 'error', 'isPaused']) Reflect.get(result, field);
  return result;
}

/**
 * The query with other data, such as what waits in the outbox. A spread would read every field, and
 * the component would then render at the start and end of each fetch.
 */
export function withData<Query extends object, Data>(query: Query, data: Data) {
  const shown: unknown = Object.create(hearingOutcome(query), { data: { value: data } });
  return shown as Omit<Query, 'data'> & { data: Data };
}
