import type { AuditEntry } from '../../../audit/auditEntry';
import { formatDuration, joinCaptions } from '../../../ui/format';
import type { FieldSectionProps } from '../FieldSection';
import { formatIdentifier } from './describeDetail';

function formatSeq(seq: number | undefined): string | undefined {
  return seq === undefined ? undefined : `#${seq}`;
}

/** Returns every field of entry. FieldSection leaves out the absent ones. */
export function listEntryFields(entry: AuditEntry): FieldSectionProps[] {
  const { directoryScopeId, durationMinutes } = entry;
  const isDirectoryWide = directoryScopeId === '/' && (entry.appScopeId ?? '/') === '/';

  return [
    {
      title: 'What happened',
      fields: [
        { label: 'Result', value: formatIdentifier(entry.result) },
        { label: 'Account', value: entry.userPrincipalName },
        { label: entry.groupId === undefined ? 'Role' : 'Group', value: entry.roleName },
        { label: 'Access', value: entry.accessId },
        { label: 'Scope', value: isDirectoryWide ? 'Entire directory' : undefined },
        { label: 'Duration', value: durationMinutes ? formatDuration(durationMinutes) : undefined },
        { label: 'Ticket', value: joinCaptions([entry.ticketNumber, entry.ticketSystem]) },
        { label: 'Justification', value: entry.justification, layout: 'paragraph' },
        { label: 'First entry in the file', value: formatSeq(entry.firstSeq) },
        { label: 'Log was broken at', value: formatSeq(entry.firstBrokenSeq) },
        { label: 'Previous log ended at', value: formatSeq(entry.previousLastSeq) },
      ],
    },
    {
      title: 'Details',
      layout: 'code',
      fields: [
        { label: 'Time (UTC)', value: entry.timestamp },
        { label: 'Action and detail', value: joinCaptions([entry.action, entry.detail]) },
        { label: 'Entra request ID', value: entry.requestId },
        { label: 'Role ID', value: entry.roleDefinitionId },
        { label: 'Group ID', value: entry.groupId },
        { label: 'Scope ID', value: isDirectoryWide ? undefined : directoryScopeId },
        { label: 'App scope ID', value: entry.appScopeId },
        { label: 'Tenant ID', value: entry.tenantId },
        { label: 'User ID', value: entry.principalId },
        { label: 'Local request ID', value: entry.localId },
        { label: 'Previous log’s ID', value: entry.previousChainId },
        { label: 'Previous log’s last hash', value: entry.previousLastHash },
      ],
    },
    {
      title: 'Chain',
      layout: 'code',
      fields: [
        { label: 'Hash', value: entry.hash },
        { label: 'Previous hash', value: entry.prevHash },
        { label: 'Log ID', value: entry.chainId },
      ],
    },
  ];
}
