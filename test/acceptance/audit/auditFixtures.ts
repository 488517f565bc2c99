import canonicalize from 'canonicalize';
import { createHash } from 'node:crypto';
import { createFakePlatform } from '../../../dev/platform/createFakePlatform';
import { createFakeDevice } from '../../../dev/platform/fakeDevice';
import { getEntryKey, openAuditLog } from '../../../src/audit/auditLog';
import { createEntryHasher } from '../../../src/audit/hashChain';
import { openStorage } from '../../../src/storage/openStorage';

export const SAMPLE_EVENT = {
  action: 'activate',
  result: 'success',
  detail: 'confirmed',
  roleName: 'Global Administrator',
  userPrincipalName: 'admin@contoso.example',
};

export const computeSha256Hex = (text) => createHash('sha256').update(text).digest('hex');

export const hashEntry = createEntryHasher(canonicalize, computeSha256Hex);

/** Starts a new process on device, with the audit log as its only service. */
export async function launchAuditLog(device, onWriteFailure = () => undefined) {
  const platform = createFakePlatform(device);
  return openAuditLog({
    platform: { ...platform, cryptoProvider: { ...platform.cryptoProvider, computeSha256Hex } },
    keyValueStore: await openStorage(platform),
    getTimeMs: Date.now,
    onWriteFailure,
  });
}

export async function appendEvents(auditLog, eventCount) {
  for (let index = 0; index < eventCount; index += 1) {
    await auditLog.appendEvent(SAMPLE_EVENT);
  }
}

export async function createLog(entryCount) {
  const device = createFakeDevice();
  const auditLog = await launchAuditLog(device);
  await appendEvents(auditLog, entryCount);
  return { device, auditLog };
}

/** Opens a copy of sourceDevice's log, which is much quicker than appending a long one again. */
export async function copyLog(sourceDevice) {
  const { keychain, storageFile } = sourceDevice;
  const device = createFakeDevice();
  device.keychain = new Map(keychain);
  device.storageFile = { ...storageFile, values: new Map(storageFile.values) };
  return { device, auditLog: await launchAuditLog(device) };
}

export async function verifyLog(auditLog) {
  const verification = auditLog.verifyChain();
  await jest.runAllTimersAsync();
  return verification;
}

export function startExport(auditLog, options = {}) {
  const { signal } = new AbortController();
  return auditLog.exportLog({ actor: {}, signal, confirmShare: () => true, ...options });
}

/** Exports, closes the share sheet, and returns the file's text. */
export async function exportText({ device, auditLog }) {
  const result = startExport(auditLog);
  await jest.runAllTimersAsync();
  device.setState({ isShareSheetOpen: false });
  await result;
  return device.sharedFiles.at(-1).text;
}

export function parseJsonLines(text) {
  return text
    .trimEnd()
    .split('\n')
    .map((line) => JSON.parse(line));
}

export function formatJsonLines(entries) {
  return entries.map((entry) => `${JSON.stringify(entry)}\n`).join('');
}

export function listEntryKeys(device) {
  return [...device.storageFile.values.keys()].filter((key) => key.startsWith(getEntryKey('')));
}

export function editStoredEntry(device, seq, changes = { roleName: 'Altered' }) {
  const { values } = device.storageFile;
  const entry = JSON.parse(values.get(getEntryKey(seq)));
  values.set(getEntryKey(seq), JSON.stringify({ ...entry, ...changes }));
}
