import {faFlag} from '@fortawesome/free-solid-svg-icons/faFlag';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../../../styles/layout';
import type {ReportSummary} from '../../../../types/ApiSchema';
import AppText from '../../../Controls/AppText';
import Icon from '../../../Controls/Icon';

interface Props {
  reports: ReportSummary[];
  /** Exceeds the length of `reports` when the server left some out. */
  reportCount: number;
}

export default function ReportReasons({reports, reportCount}: Props) {
  if (reportCount === 0) {
    return null;
  }
  return (
    <View style={styles.list}>
      {reports.map(report => (
        <View key={report.id} style={styles.row}>
          <View style={styles.icon}>
            <Icon icon={faFlag} size={12} color="dangerText" />
          </View>
          <AppText variant="secondaryStrong" style={styles.reason}>
            {report.reason}
            <AppText
              variant="secondary"
              color="textSecondary"
              style={styles.reporter}>
              {` ·\u00a0${report.reporterHandle}`}
            </AppText>
          </AppText>
        </View>
      ))}
      {reportCount > reports.length && (
        <AppText variant="secondary" color="textSecondary">
          and {reportCount - reports.length} more
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {gap: spacing.tight},
  row: {flexDirection: 'row', gap: spacing.small},
  icon: {paddingTop: 3},
  reason: {flex: 1},
  reporter: {fontWeight: '400'},
});
