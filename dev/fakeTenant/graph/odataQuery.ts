import type { TenantSettings } from '../tenantSeed';
import { createGraphError } from './graphError';
import type { GraphRow } from './graphRows';

/** Supports `eq` and `ne` on string fields, joined by `and`. */
function applyFilter(rows: readonly GraphRow[], filter: string | null): readonly GraphRow[] {
  const predicates = (filter?.split(' and ') ?? []).map((clause) => {
    const [, field, operator, value] = /^(\w+) (eq|ne) '(.*)'$/.exec(clause) ?? [];
    if (field === undefined) {
      throw createGraphError(400, 'InvalidFilter', `Unsupported filter clause: ${clause}`);
    }
    return (row: GraphRow) => (operator === 'eq' ? row[field] === value : row[field] !== value);
  });
  return rows.filter((row) => predicates.every((matchesRow) => matchesRow(row)));
}

/** Applies the query options of requestUrl to rows, and returns one page. */
export function buildPage(
  rows: readonly GraphRow[],
  requestUrl: string,
  { pageSize, unsupportedExpansions }: TenantSettings,
): GraphRow {
  const url = new URL(requestUrl);
  if (unsupportedExpansions.includes(url.searchParams.get('$expand') ?? '')) {
    throw createGraphError(400, 'BadRequest', 'The query option is not supported.');
  }
  const matchingRows = applyFilter(rows, url.searchParams.get('$filter'));
  const startIndex = Number(url.searchParams.get('$skiptoken'));
  const endIndex = startIndex + pageSize;
  url.searchParams.set('$skiptoken', String(endIndex));
  return {
    value: matchingRows.slice(startIndex, endIndex),
    '@odata.nextLink': endIndex < matchingRows.length ? url.href : undefined,
  };
}
