import Joi from 'joi';
import type { ActivationDetails, RolePolicy } from '../../directory/roles';
import { collectFieldErrors } from '../../lib/collectFieldErrors';

export const DURATION_STEP_MINUTES = 30;
export const DEFAULT_DURATION_MINUTES = 60;
/** Applies when the policy is unreadable. It is a guess, and is never shown as the role's limit. */
export const FALLBACK_MAX_DURATION_MINUTES = 480;
export const MAX_JUSTIFICATION_LENGTH = 500;
const MAX_TICKET_FIELD_LENGTH = 100;

export interface ActivationLimits {
  maxDurationMinutes: number;
  requiresTicket: boolean;
}

/** User-facing text for each invalid field. */
export type ActivationErrors = Partial<Record<keyof ActivationDetails, string>>;

export type ActivationValidation =
  | { details: ActivationDetails; errors?: undefined }
  | { details?: undefined; errors: ActivationErrors };

const TEXT_FIELD = Joi.string()
  .trim()
  .empty('')
  // JSON cannot carry a lone surrogate to Graph.
  .custom((text: string) => text.toWellFormed())
  .messages({ 'string.max': 'Use at most {#limit} characters.' });

const ACTIVATION_SCHEMA = Joi.object<ActivationDetails>({
  durationMinutes: Joi.number()
    .integer()
    .min(Joi.ref('$minDurationMinutes'))
    .max(Joi.ref('$maxDurationMinutes'))
    .required()
    .messages({ '*': 'This duration is outside the role’s limits.' }),
  justification: TEXT_FIELD.max(MAX_JUSTIFICATION_LENGTH)
    .required()
    .messages({ 'any.required': 'Enter a justification.' }),
  ticketNumber: TEXT_FIELD.max(MAX_TICKET_FIELD_LENGTH)
    .when('$requiresTicket', { is: true, then: Joi.required() })
    .messages({ 'any.required': 'Enter a ticket number.' }),
  ticketSystem: TEXT_FIELD.max(MAX_TICKET_FIELD_LENGTH),
});

export function getActivationLimits(policy: RolePolicy | undefined): ActivationLimits {
  return {
    maxDurationMinutes: policy?.maxDurationMinutes ?? FALLBACK_MAX_DURATION_MINUTES,
    requiresTicket: policy?.requiresTicket ?? false,
  };
}

/** Trims the text fields, drops the empty ones, and checks the result against limits. */
export function validateActivation(
  input: ActivationDetails,
  limits: ActivationLimits,
): ActivationValidation {
  const minDurationMinutes = Math.min(DURATION_STEP_MINUTES, limits.maxDurationMinutes);
  const result = ACTIVATION_SCHEMA.validate(input, {
    abortEarly: false,
    context: { ...limits, minDurationMinutes },
  });
  return result.error ? { errors: collectFieldErrors(result.error) } : { details: result.value };
}
