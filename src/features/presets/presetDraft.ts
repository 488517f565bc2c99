import omit from 'lodash/omit';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import { memoizeByOwner } from '../../lib/memoizeByOwner';
import { useAppNavigation } from '../../navigation/stack';
import { DEFAULT_DURATION_MINUTES } from '../../roleRequests/writing/activationRules';
import { useAccountServices, useServices } from '../../session/serviceHooks';
import { formatCount, formatDuration, joinCaptions } from '../../ui/format';
import type { Preset } from './presets';

interface PresetDrafts {
  /** What the editor was opened with. */
  initialPreset: Preset;
  draftKey: string;
  isRestored: boolean;
  /** Unsaved changes. They survive closing the editor and the lock. */
  editsByDraftKey: Readonly<Record<string, Partial<Preset>>>;
}

interface PresetDraft {
  draft: Preset;
  /** True when the editor opened with changes that were left unsaved earlier. */
  isRestored: boolean;
  editDraft: (changes: Partial<Preset>) => void;
  discardEdits: () => void;
}

const EMPTY_PRESET: Preset = {
  id: '',
  name: '',
  roles: [],
  durationMinutes: DEFAULT_DURATION_MINUTES,
  justification: '',
};

const getPresetDraftStore = memoizeByOwner(() =>
  createStore<PresetDrafts>(() => ({
    initialPreset: EMPTY_PRESET,
    draftKey: '',
    isRestored: false,
    editsByDraftKey: {},
  })),
);

/** Values without an id start a new preset. */
export function useOpenPresetEditor(): (values: Partial<Preset>) => void {
  const navigation = useAppNavigation();
  const { cryptoProvider } = useServices().platform;
  const draftStore = getPresetDraftStore(useAccountServices());

  return (values) => {
    const initialPreset = { ...EMPTY_PRESET, id: cryptoProvider.createUuid(), ...values };
    const draftKey = values.id ?? `new:${initialPreset.roles.map(({ key }) => key).join()}`;
    const isRestored = draftKey in draftStore.getState().editsByDraftKey;
    draftStore.setState({ initialPreset, draftKey, isRestored });
    navigation.navigate('EditPreset');
  };
}

export function usePresetDraft(): PresetDraft {
  const draftStore = getPresetDraftStore(useAccountServices());
  const { initialPreset, draftKey, isRestored, editsByDraftKey } = useStore(draftStore);
  const edits = editsByDraftKey[draftKey];

  return {
    draft: { ...initialPreset, ...edits },
    isRestored,
    editDraft: (changes) =>
      draftStore.setState({
        editsByDraftKey: { ...editsByDraftKey, [draftKey]: { ...edits, ...changes } },
      }),
    discardEdits: () =>
      draftStore.setState({
        isRestored: false,
        editsByDraftKey: omit(editsByDraftKey, [draftKey]),
      }),
  };
}

export function describePreset({ roles, durationMinutes }: Preset): string {
  return joinCaptions([formatCount(roles.length, 'role'), formatDuration(durationMinutes)]);
}
