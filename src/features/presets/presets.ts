import Joi from 'joi';
import { DEMO_PRESETS } from '../../demo/demoRoles';
import type { Role } from '../../directory/roles';
import { memoizeByOwner } from '../../lib/memoizeByOwner';
import { collectFieldErrors } from '../../lib/collectFieldErrors';
import { MAX_JUSTIFICATION_LENGTH } from '../../roleRequests/writing/activationRules';
import type { AccountServices } from '../../session/accountServices';
import { createPersistedStore } from '../../storage/jsonStorage';

export interface Preset {
  id: string;
  name: string;
  /** With their names, so that a role can be shown after its eligibility has ended. */
  roles: readonly Role[];
  durationMinutes: number;
  /** Can be empty. */
  justification: string;
}

export type PresetErrors = Partial<Record<keyof Preset, string>>;

const MAX_NAME_LENGTH = 40;

const PRESET_SCHEMA = Joi.object<Preset>({
  name: Joi.string().trim().max(MAX_NAME_LENGTH).invalid(Joi.in('$otherNames')).insensitive(),
  roles: Joi.array().min(1),
  justification: Joi.string().trim().allow('').max(MAX_JUSTIFICATION_LENGTH),
})
  .unknown()
  .messages({
    'string.empty': 'Enter a name.',
    'string.max': 'Use at most {#limit} characters.',
    'any.invalid': 'Another preset has this name.',
    'array.min': 'Select at least one role.',
  });

export const getPresetStore = memoizeByOwner(({ storage, isDemo }: AccountServices) =>
  createPersistedStore<{ presets: readonly Preset[] }>(storage, 'presets', {
    presets: isDemo ? DEMO_PRESETS : [],
  }),
);

export function validatePreset(
  draft: Preset,
  presets: readonly Preset[],
): { preset?: Preset; errors: PresetErrors } {
  const otherNames = presets.filter(({ id }) => id !== draft.id).map(({ name }) => name);
  const result = PRESET_SCHEMA.validate(draft, { abortEarly: false, context: { otherNames } });
  return result.error
    ? { errors: collectFieldErrors(result.error) }
    : { preset: result.value, errors: {} };
}

/** Adds preset, or replaces the one with the same id in its position. */
export function savePreset(account: AccountServices, preset: Preset): void {
  getPresetStore(account).setState(({ presets }) => ({
    presets: presets.some(({ id }) => id === preset.id)
      ? presets.map((stored) => (stored.id === preset.id ? preset : stored))
      : [...presets, preset],
  }));
}

export function deletePreset(account: AccountServices, presetId: string): void {
  getPresetStore(account).setState(({ presets }) => ({
    presets: presets.filter(({ id }) => id !== presetId),
  }));
}
