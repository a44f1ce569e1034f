/**
 * The query with other data, such as what waits in the outbox. A spread would read every field, and
 * the component would then render at the start and end of each fetch.
 */
export function withData<Query extends object, Data>(query: Query, data: Data) {
  return Object.create(query, { data: { value: data } }) as Omit<Query, 'data'> & { data: Data };
}
