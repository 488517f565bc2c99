import type { ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/stack';
import {
  ErrorDetails,
  IconTile,
  ListRow,
  ListSection,
  NavigationBar,
  Screen,
  ScrollContent,
  StatusMessage,
} from '../../ui';
import { useIntegrityReport } from '../deviceSecurity/deviceSecurityHooks';
import { listDeviceChecks, summarizeDeviceChecks } from './deviceChecks';

const SUMMARIES = {
  success: {
    icon: 'shieldCheckmarkFilled',
    message: 'Checked each time you open the app.',
  },
  warning: {
    icon: 'shieldErrorFilled',
    message: 'Other software may be able to read your sign-in. Contact your security team.',
  },
} as const;

const PROTECTIONS = [
  { icon: 'eyeOffFilled', title: 'Privacy cover', subtitle: 'Hides the app in the app switcher' },
  { icon: 'recordFilled', title: 'Screen recording', subtitle: 'Hides your roles until it stops' },
  { icon: 'screenshotFilled', title: 'Screenshots', subtitle: 'Recorded in the audit log' },
  { icon: 'shieldFilled', title: 'Keyboards', subtitle: 'Third-party keyboards are blocked' },
  {
    icon: 'certificateFilled',
    title: 'Network',
    subtitle: 'Refuses intercepted connections',
  },
] as const;

export function DeviceChecksScreen({ navigation }: ScreenProps<'DeviceChecks'>): ReactElement {
  const report = useIntegrityReport();
  const { label, tone } = summarizeDeviceChecks(report);

  return (
    <Screen header={<NavigationBar title="Device checks" onBack={navigation.goBack} />}>
      <ScrollContent>
        <StatusMessage size="large" tint={tone} title={label} {...SUMMARIES[tone]}>
          <ErrorDetails details={report.jailbreakIndicators.join('\n')} isCentered />
        </StatusMessage>
        <ListSection>
          {listDeviceChecks(report).map(({ title, icon, hasWarning, resultText }) => (
            <ListRow
              key={title}
              title={title}
              subtitle={resultText}
              subtitleColor={hasWarning ? 'warning' : 'textSecondary'}
              leading={
                <IconTile icon={icon} tint={hasWarning ? 'warning' : 'success'} size="small" />
              }
            />
          ))}
        </ListSection>
        <ListSection title="Always on">
          {PROTECTIONS.map(({ icon, title, subtitle }) => (
            <ListRow
              key={title}
              title={title}
              subtitle={subtitle}
              leading={<IconTile icon={icon} tint="brand" size="small" />}
            />
          ))}
        </ListSection>
      </ScrollContent>
    </Screen>
  );
}
