import type { ReactElement } from 'react';
import { ScrollContent, StatusMessage, useAnnouncement } from '../../ui';
import { CoverScreen } from '../lock/CoverScreen';

const TITLE = 'Your screen is being captured';

export function ScreenCaptureNotice(): ReactElement {
  useAnnouncement(TITLE);
  return (
    <CoverScreen>
      <ScrollContent>
        <StatusMessage
          icon="eyeOffFilled"
          tint="brand"
          title={TITLE}
          message="Your roles stay hidden until you stop recording, mirroring or sharing the screen."
        />
      </ScrollContent>
    </CoverScreen>
  );
}
