import type { ComponentProps, ReactElement } from 'react';
import { Touchable } from './Touchable';

/**
 * Extends the touch target of a button inside it. It is not an accessibility element, so VoiceOver
 * reads its text and that button separately.
 */
export function TouchArea(props: ComponentProps<typeof Touchable>): ReactElement {
  return <Touchable accessible={false} role={undefined} tabIndex={-1} {...props} />;
}
