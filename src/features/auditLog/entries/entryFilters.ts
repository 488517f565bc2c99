import type { AuditAction, AuditEvent } from '../../../audit/auditEntry';

export const FILTER_NAMES = ['All', 'Roles', 'Security', 'Failures'] as const;

export type FilterName = (typeof FILTER_NAMES)[number];

const ROLE_ACTIONS: readonly AuditAction[] = [
  'activate',
  'deactivate',
  'deactivateAll',
  'cancelRequest',
];

export function matchesFilter(
  { action, result }: Pick<AuditEvent, 'action' | 'result'>,
  filterName: FilterName,
): boolean {
  switch (filterName) {
    case 'All':
      return true;
    case 'Roles':
      return ROLE_ACTIONS.includes(action);
    case 'Security':
      return !ROLE_ACTIONS.includes(action);
    case 'Failures':
      return result === 'failure';
  }
}
