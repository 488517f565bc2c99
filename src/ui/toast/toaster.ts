import { createStore } from 'zustand/vanilla';
import { createRequiredContext } from '../../lib/createRequiredContext';
import type { ReadonlyStore } from '../../lib/store';
import { MS_PER_SECOND } from '../../lib/time';
import type { CancelTimer, Clock } from '../../platform/clock';
import type { IconName } from '../icons/Icon';
import type { Tone } from '../theme/theme';

export interface Toast {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: string;
}

export interface Toaster {
  store: ReadonlyStore<{ toast?: Toast }>;
  /** Replaces the current toast. */
  showToast(toast: Toast): void;
  dismissToast(): void;
}

const TOAST_DURATION_MS = 5 * MS_PER_SECOND;

export const [ToasterContext, useToaster] = createRequiredContext<Toaster>('Toaster');

export function createToaster(clock: Clock): Toaster {
  const store = createStore<{ toast?: Toast }>(() => ({}));
  let cancelTimer: CancelTimer | undefined;

  function dismissToast(): void {
    cancelTimer?.();
    store.setState({ toast: undefined });
  }

  return {
    store,
    dismissToast,
    showToast(toast) {
      cancelTimer?.();
      cancelTimer = clock.startTimer(TOAST_DURATION_MS, dismissToast);
      store.setState({ toast });
    },
  };
}
