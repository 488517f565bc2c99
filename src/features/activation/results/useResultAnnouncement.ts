import { useEffect } from 'react';
import type { ActivationResult } from '../../../roleRequests/writing/activationResults';
import { queueAnnouncement } from '../../../ui';

const announcementsByResult = new WeakMap<ActivationResult, string>();

/** Announces message once for results, although each segment mounts its own view of them. */
export function useResultAnnouncement(results: readonly ActivationResult[], message: string): void {
  useEffect(() => {
    if (!results.some((result) => announcementsByResult.get(result) === message)) {
      queueAnnouncement(message);
    }
    results.forEach((result) => announcementsByResult.set(result, message));
  }, [message, results]);
}
