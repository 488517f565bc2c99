import isEqual from 'lodash/isEqual';
import { memo, type FunctionComponent, type NamedExoticComponent } from 'react';

/** Every card is a new object after any card changes, so props are compared by value. */
export function memoByValue<Props extends object>(
  component: FunctionComponent<Props>,
): NamedExoticComponent<Props> {
  return memo(component, isEqual);
}
