const PROMPT_VERBS = {
  activate: 'Activate',
  deactivate: 'Deactivate',
  cancelRequest: 'Cancel the request for',
};

const GRAPH_ACTIONS = { activate: 'selfActivate', deactivate: 'selfDeactivate' };

/** Reads the storage file, not the app's memory, because only the file survives a kill. */
function readStoredRequests(device) {
  return [...device.storageFile.values]
    .filter(([key]) => key.endsWith('/requests'))
    .flatMap(([, json]) => JSON.parse(json));
}

function isRecordOf({ action, role: { target }, requestId }, url, body) {
  return action === 'cancelRequest'
    ? url.endsWith(`/${requestId}/cancel`)
    : body.includes(GRAPH_ACTIONS[action]) &&
        body.includes(target.groupId ?? target.roleDefinitionId);
}

/** A renewal's prompt authorizes two writes. Any other authorizes the one that it names. */
function listAuthorizedWrites(promptReason) {
  return ['Deactivate', 'Activate'].map((verb) => promptReason.replace(/^Renew/, verb));
}

/**
 * Adds a violation for a write that leaves the device without a stored record, or without a passed
 * prompt of its own. Returns the set that collects the localId of each write.
 */
export function monitorWrites({ device, violations }) {
  const sentLocalIds = new Set();
  const authorizedWrites = new Set();

  device.subscribe(({ appState, promptResult }, previousState) => {
    if (previousState.appState === 'inactive' && appState === 'active' && promptResult === 'pass') {
      listAuthorizedWrites(device.promptReasons.at(-1)).forEach((write) =>
        authorizedWrites.add(write),
      );
    }
  });

  function checkWrite(url, body = '') {
    const record = readStoredRequests(device).find(
      (request) => request.progress.state === 'sending' && isRecordOf(request, url, body),
    );
    if (!record) {
      violations.push(`Write without a stored record: url=${url}, body=${body}`);
      return;
    }
    // After a 401, a 429 or a renewal's refusal, the same request is repeated under its first prompt.
    const isRetry = sentLocalIds.has(record.localId);
    const write = `${PROMPT_VERBS[record.action]} ${record.role.displayName}`;
    if (!isRetry && !authorizedWrites.delete(write)) {
      violations.push(`Write without a biometric check: write=${write}`);
    }
    sentLocalIds.add(record.localId);
  }

  const { fetchUrl } = device;
  device.fetchUrl = (url, init) => {
    if (init.method === 'POST' && url.includes('/v1.0/')) {
      checkWrite(url, init.body);
    }
    return fetchUrl(url, init);
  };
  return sentLocalIds;
}
