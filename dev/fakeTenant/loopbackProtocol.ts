export const LOOPBACK_PREFIX = '/fake-tenant/';
export const CONTROL_PATH = `${LOOPBACK_PREFIX}control`;
/** Selects one of the server's clouds, so that every page has a cloud of its own. */
export const CLOUD_ID_HEADER = 'x-fake-cloud-id';
