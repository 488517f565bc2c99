import type { ReactElement } from 'react';
import { TextLink } from '../controls/TextLink';
import { Notice } from './Notice';

/** Heads a form that opened with edits from an earlier visit. */
export function UnsavedChangesNotice({ onDiscard }: { onDiscard: () => void }): ReactElement {
  return (
    <Notice tone="brand" icon="history" message="These changes haven’t been saved yet.">
      <TextLink label="Discard changes" onPress={onDiscard} />
    </Notice>
  );
}
