import { validatePreset } from './presets';

const SAVED_PRESET = {
  id: 'saved',
  name: 'On call',
  roles: [{ key: 'reader' }],
  durationMinutes: 60,
  justification: '',
};
const DRAFT = { ...SAVED_PRESET, id: 'draft', name: 'Rollout' };

test.each([
  ['a blank name', { name: '  ' }, { name: 'Enter a name.' }],
  ['a long name', { name: 'x'.repeat(41) }, { name: 'Use at most 40 characters.' }],
  ['a duplicate name', { name: ' ON CALL ' }, { name: 'Another preset has this name.' }],
  ['no roles', { roles: [] }, { roles: 'Select at least one role.' }],
  [
    'a long justification',
    { justification: 'x'.repeat(501) },
    { justification: 'Use at most 500 characters.' },
  ],
])('refuses %s', (_, changes, errors) => {
  expect(validatePreset({ ...DRAFT, ...changes }, [SAVED_PRESET])).toEqual({ errors });
});

test('accepts a saved preset under its own name', () => {
  expect(validatePreset(SAVED_PRESET, [SAVED_PRESET]).preset).toEqual(SAVED_PRESET);
});

test('trims the name and the justification', () => {
  expect(validatePreset({ ...DRAFT, name: ' Rollout ', justification: ' ' }, []).preset).toEqual(
    DRAFT,
  );
});
