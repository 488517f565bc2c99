import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ManagedKeyReport } from '../../config/managedPolicy';
import type { ScreenProps } from '../../navigation/stack';
import { useManagedPolicy } from '../../session/serviceHooks';
import {
  Icon,
  ListSection,
  MONOSPACE_FONT,
  NavigationBar,
  Screen,
  ScrollContent,
  SPACING,
  StatusMessage,
  Text,
  useTheme,
} from '../../ui';

const STATUS_DISPLAYS = {
  rejected: { title: 'Rejected', icon: 'dismissCircleFilled', color: 'danger' },
  ignored: { title: 'Ignored', icon: 'subtractCircleFilled', color: 'textSecondary' },
  applied: { title: 'Applied', icon: 'checkmarkCircleFilled', color: 'success' },
} as const;

const MAX_VALUE_LINE_COUNT = 4;

function KeyReportRow({ report }: { report: ManagedKeyReport }): ReactElement {
  const { colors } = useTheme();
  const { icon, color } = STATUS_DISPLAYS[report.status];
  return (
    <View accessible style={styles.row}>
      <Icon name={icon} size={20} color={colors[color]} />
      <View style={styles.rowBody}>
        <Text variant="body2Strong">{report.key}</Text>
        {report.rawText !== '' && (
          <Text
            variant="caption1"
            color="textSecondary"
            numberOfLines={MAX_VALUE_LINE_COUNT}
            selectable
            style={styles.value}
          >
            {report.rawText}
          </Text>
        )}
        {report.cause !== undefined && (
          <Text variant="caption1" color={color}>
            {report.cause}
          </Text>
        )}
        {report.effectText !== undefined && <Text variant="caption1">{report.effectText}</Text>}
      </View>
    </View>
  );
}

function StatusSection({ status }: Pick<ManagedKeyReport, 'status'>): ReactElement | null {
  const reports = useManagedPolicy().keyReports.filter((report) => report.status === status);
  if (reports.length === 0) {
    return null;
  }
  return (
    <ListSection title={STATUS_DISPLAYS[status].title}>
      {reports.map((report) => (
        <KeyReportRow key={report.key} report={report} />
      ))}
    </ListSection>
  );
}

/** Lists each key that the MDM sent, with its status. */
export function ManagedKeysScreen({ navigation }: ScreenProps<'ManagedKeys'>): ReactElement {
  const { keyReports } = useManagedPolicy();
  return (
    <Screen header={<NavigationBar title="Managed settings" onBack={navigation.goBack} />}>
      <ScrollContent>
        {keyReports.length === 0 ? (
          <StatusMessage
            icon="buildingFilled"
            tint="brand"
            title="No managed settings"
            message="Your organisation no longer sends settings to this app."
          />
        ) : (
          <Text variant="body2" color="textSecondary" style={styles.introduction}>
            Your organisation sends these settings to the app. Only your IT team can change them.
          </Text>
        )}
        <StatusSection status="rejected" />
        <StatusSection status="ignored" />
        <StatusSection status="applied" />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingHorizontal: SPACING.xs },
  row: {
    flexDirection: 'row',
    gap: SPACING.m,
    paddingHorizontal: SPACING.l,
    paddingVertical: SPACING.m,
  },
  rowBody: { flex: 1, gap: SPACING.xxs },
  value: { fontFamily: MONOSPACE_FONT },
});
