import noop from 'lodash/noop';
import { createContext } from 'react';

/** Controls call this for input that is not a touch: typing, and VoiceOver actions. */
export const UserActivityContext = createContext<() => void>(noop);
