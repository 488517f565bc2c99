import type { ReactElement } from 'react';
import type { Role } from '../../directory/roles';
import { IconTile, type IconName, type Tint } from '../../ui';

/** Matched in order against the role's English name, which also covers most custom roles. */
const CATEGORIES: readonly { pattern: RegExp; icon: IconName; tint: Tint }[] = [
  { pattern: /reader/i, icon: 'eyeFilled', tint: 'platinum' },
  { pattern: /^global admin|^privileged/i, icon: 'globeShieldFilled', tint: 'grape' },
  { pattern: /security|attack/i, icon: 'shieldCheckmarkFilled', tint: 'teal' },
  { pattern: /authentication|conditional|password|identity/i, icon: 'keyFilled', tint: 'teal' },
  { pattern: /compliance|protection|governance/i, icon: 'gavelFilled', tint: 'pumpkin' },
  { pattern: /exchange/i, icon: 'mailFilled', tint: 'blue' },
  { pattern: /teams|skype|yammer/i, icon: 'chatFilled', tint: 'lavender' },
  { pattern: /sharepoint|office|knowledge/i, icon: 'documentFilled', tint: 'forest' },
  { pattern: /intune|device|windows|printer/i, icon: 'phoneLaptopFilled', tint: 'cornflower' },
  { pattern: /helpdesk|support/i, icon: 'headsetFilled', tint: 'gold' },
  { pattern: /billing|licen[sc]e/i, icon: 'moneyFilled', tint: 'forest' },
  { pattern: /application|power |dynamics|devops/i, icon: 'appsFilled', tint: 'pumpkin' },
  { pattern: /user|group|guest|people/i, icon: 'peopleFilled', tint: 'lavender' },
];

export function RoleTile({ role }: { role: Role }): ReactElement {
  if (role.target.kind === 'group') {
    const icon = role.target.accessId === 'owner' ? 'personKeyFilled' : 'peopleTeamFilled';
    return <IconTile icon={icon} tint="forest" />;
  }
  const category = CATEGORIES.find(({ pattern }) => pattern.test(role.displayName));
  return <IconTile icon={category?.icon ?? 'shieldFilled'} tint={category?.tint ?? 'platinum'} />;
}
