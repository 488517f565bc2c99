import groupBy from 'lodash/groupBy';
import memoize from 'lodash/memoize';
import type { StepUpResult, VerifyUser } from '../../auth/stepUp';
import { createTaskQueue } from '../../lib/taskQueue';
import type { HapticFeedback, Haptics } from '../../platform/device';
import { getRoleAuditFields } from '../tracking/requestAuditEvent';
import type { CommandOutcome, RoleCommand } from './roleCommand';
import type { RoleWriter } from './roleWriter';

export interface AccountCommand {
  writer: RoleWriter;
  command: RoleCommand;
}

export interface Submission {
  commands: readonly AccountCommand[];
  /** Called after the step-up has passed, before anything is sent. */
  onVerified?: () => void;
  /** Called after onVerified, for each command as it finishes. */
  onOutcome?: (outcome: CommandOutcome, commandIndex: number) => void;
}

export type SubmissionResult =
  /** One outcome for each command, in the same order. */
  | { status: 'finished'; outcomes: readonly CommandOutcome[] }
  /** Nothing was stored or sent. */
  | { status: 'notVerified'; stepUpResult: StepUpResult };

/** The only way to change privilege: validate, verify the user, store, send, audit. */
export interface WritePath {
  /** Prompts once, then sends the commands concurrently. One refusal never stops the others. */
  submitCommands(submission: Submission): Promise<SubmissionResult>;
}

const PROMPT_VERBS: Record<RoleCommand['action'], string> = {
  activate: 'Activate',
  renew: 'Renew',
  deactivate: 'Deactivate',
  cancelRequest: 'Cancel the request for',
};

/** The prompt's text comes from the commands themselves, so it names what it authorizes. */
function buildPromptReason(commands: readonly AccountCommand[]): string {
  const commandsByVerb = groupBy(commands, ({ command }) => PROMPT_VERBS[command.action]);
  const phrases = Object.entries(commandsByVerb).map(([verb, [first, ...others]]) =>
    first && others.length === 0
      ? `${verb} ${first.command.role.displayName}`
      : `${verb} ${others.length + 1} roles`,
  );
  return phrases.join('. ');
}

function selectFeedback(outcomes: readonly CommandOutcome[]): HapticFeedback {
  const acceptedCount = outcomes.filter(({ progress }) => !('failure' in progress)).length;
  if (acceptedCount === outcomes.length) {
    return 'success';
  }
  return acceptedCount === 0 ? 'error' : 'warning';
}

function auditStepUpFailure({ writer, command }: AccountCommand, result: StepUpResult): void {
  void writer.auditWriter.appendEvent({
    action: 'unlockFail',
    result: 'failure',
    detail: `${result}: ${command.action}`,
    ...getRoleAuditFields(command.role),
  });
}

async function runReservedCommand(
  { writer, command }: AccountCommand,
  satisfyClaims: RoleWriter['signInWithClaims'],
): Promise<CommandOutcome> {
  try {
    return await writer.runCommand(command, satisfyClaims);
  } finally {
    writer.releaseRole(command);
  }
}

export function createWritePath(verifyUser: VerifyUser, haptics: Haptics): WritePath {
  const enqueueSignIn = createTaskQueue();

  /** Commands that share the handler and are challenged for the same claims share one sign-in. */
  function createClaimsHandler(writer: RoleWriter): RoleWriter['signInWithClaims'] {
    return memoize((claims: string) => enqueueSignIn(() => writer.signInWithClaims(claims)));
  }

  return {
    async submitCommands({ commands, onVerified, onOutcome }) {
      const refusals = commands.map(({ writer, command }) => writer.reserveRole(command));
      const reservedCommands = commands.filter((_, index) => !refusals[index]);
      if (reservedCommands.length === 0) {
        return {
          status: 'finished',
          outcomes: refusals.filter((refusal) => refusal !== undefined),
        };
      }
      const stepUpResult = await verifyUser(buildPromptReason(reservedCommands));
      if (stepUpResult !== 'passed') {
        for (const accountCommand of reservedCommands) {
          accountCommand.writer.releaseRole(accountCommand.command);
          auditStepUpFailure(accountCommand, stepUpResult);
        }
        return { status: 'notVerified', stepUpResult };
      }

      onVerified?.();
      const getClaimsHandler = memoize(createClaimsHandler);
      const outcomes = await Promise.all(
        commands.map(async ({ writer, command }, index) => {
          const outcome =
            refusals[index] ??
            (await runReservedCommand({ writer, command }, getClaimsHandler(writer)));
          onOutcome?.(outcome, index);
          return outcome;
        }),
      );
      haptics.playFeedback(selectFeedback(outcomes));
      return { status: 'finished', outcomes };
    },
  };
}
