import { StyleSheet } from 'react-native';
import type { OutboxItem } from '../../offline/item';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Column } from '../common/Layout';
import { Photo } from '../photos/Photo';

export function OwnReportCard({ report }: { report: OutboxItem }) {
  return (
    <Card tinted style={styles.card}>
      {report.photo ? <Photo photo={report.photo} label="Your photo" style={styles.photo} /> : null}
      <Column grow gap="xs">
        <AppText variant="label" tone="link">
          Your report
        </AppText>
        <AppText numberOfLines={2}>{report.text}</AppText>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12 },
  photo: { width: 72, height: 72 },
});
