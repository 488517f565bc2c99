export const MANAGED_LABEL = 'Set by your organisation';

/** Marks a ListRow or SwitchRow whose value comes from the MDM. */
export const MANAGED_ROW_PROPS = { subtitle: MANAGED_LABEL, subtitleIcon: 'building' } as const;
