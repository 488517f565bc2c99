import { createStore } from 'zustand/vanilla';
import { memoizeByOwner } from '../../lib/memoizeByOwner';
import { useAppNavigation } from '../../navigation/stack';
import { DEFAULT_DURATION_MINUTES } from '../../roleRequests/writing/activationRules';
import { useAccountServices, useServices } from '../../session/serviceHooks';
import { formatCount, formatDuration, joinCaptions } from '../../ui/format';
import type { Preset } from './presets';

const EMPTY_PRESET: Preset = {
  id: '',
  name: '',
  roles: [],
  durationMinutes: DEFAULT_DURATION_MINUTES,
  justification: '',
};

/** The preset that the editor shows, with its unsaved changes. */
export const getPresetDraftStore = memoizeByOwner(() => createStore(() => EMPTY_PRESET));

/** Values without an id start a new preset. */
export function useOpenPresetEditor(): (values: Partial<Preset>) => void {
  const navigation = useAppNavigation();
  const { cryptoProvider } = useServices().platform;
  const draftStore = getPresetDraftStore(useAccountServices());

  return (values) => {
    draftStore.setState({ ...EMPTY_PRESET, id: cryptoProvider.createUuid(), ...values });
    navigation.navigate('EditPreset');
  };
}

export function describePreset({ roles, durationMinutes }: Preset): string {
  return joinCaptions([formatCount(roles.length, 'role'), formatDuration(durationMinutes)]);
}
