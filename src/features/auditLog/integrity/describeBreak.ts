import type { BreakCause, ChainBreak } from '../../../audit/hashChain';

interface BreakText {
  /** Fits on the badge. */
  summary: string;
  explanation: string;
}

const BREAK_TEXTS: Record<BreakCause, BreakText> = {
  edited: {
    summary: 'An entry was changed',
    explanation: 'This entry was changed after it was recorded: it no longer matches its hash.',
  },
  unreadable: {
    summary: 'An entry can’t be read',
    explanation: 'What is stored in this entry’s position is damaged or isn’t an entry.',
  },
  missing: {
    summary: 'An entry was removed',
    explanation: 'This entry was recorded, but was later removed. Others may be missing too.',
  },
  outOfOrder: {
    summary: 'Entries were moved or added',
    explanation: 'A different entry was found in this position.',
  },
  unlinked: {
    summary: 'Entries were replaced',
    explanation:
      'This entry doesn’t follow from the one before it, so it or earlier entries were replaced.',
  },
  inserted: {
    summary: 'An entry was added outside the app',
    explanation: 'An entry that this app didn’t record was found in this position.',
  },
  rewritten: {
    summary: 'The log was rewritten',
    explanation:
      'The log doesn’t end with the hash that this iPhone saved. Any entry up to this one may have been changed.',
  },
  checkpointMissing: {
    summary: 'The log can’t be checked',
    explanation: 'The record that this iPhone keeps to check the log against was removed.',
  },
};

export function describeBreak({ seq, cause }: ChainBreak): BreakText & { title: string } {
  return { title: `Broken at #${seq}`, ...BREAK_TEXTS[cause] };
}
