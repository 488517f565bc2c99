export type ODataQuery = Partial<Record<'$filter' | '$expand' | '$select', string>>;

export function quoteODataString(text: string): string {
  return `'${text.replaceAll("'", "''")}'`;
}

/** Encodes the values only, so that option names keep their `$` as Graph documents them. */
export function appendQuery(path: string, query: ODataQuery): string {
  const parameters = Object.entries(query).map(
    ([name, value]) => `${name}=${encodeURIComponent(value)}`,
  );
  return parameters.length === 0 ? path : `${path}?${parameters.join('&')}`;
}

/** Unlike the collection itself, this function needs no administrator role. */
export function buildCurrentUserPath(collectionPath: string, query: ODataQuery): string {
  return appendQuery(`${collectionPath}/filterByCurrentUser(on='principal')`, query);
}
