import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner.js';
import { Card } from '../../components/Card.js';
import { IconText } from '../../components/IconText.js';
import { Text } from '../../components/Text.js';
import { isReadOnly } from '../../domain/assignmentStatus.js';
import { describeDueDate, formatDateTime } from '../../domain/dates.js';
import { useNowMs } from '../../hooks/useNowMs.js';
import { SPACING } from '../../styles/tokens.js';

function StatusBanner({ assignment, nowMs }) {
  if (assignment.isUnassigned) {
    return (
      <Banner
        icon="person-remove-outline"
        message="This is no longer assigned to you. It leaves this phone once your drafts are saved or discarded and your work has synced."
      />
    );
  }
  if (!isReadOnly(assignment)) return null;
  const time = assignment.completedAt ? ` ${formatDateTime(assignment.completedAt, nowMs)}` : '';
  return (
    <Banner
      icon="lock-closed-outline"
      tone="success"
      message={`Completed${time}. Reopen it to make changes.`}
    />
  );
}

export const AssignmentSummary = memo(function AssignmentSummary({ assignment }) {
  const nowMs = useNowMs();
  const { siteName, building, description, addressText, templateName } = assignment;
  const dueDate = describeDueDate(assignment, nowMs);
  return (
    <View style={styles.summary}>
      <View>
        <Text variant="heading" role="heading">
          {siteName}
        </Text>
        <Text color="textSecondary">{building}</Text>
      </View>
      <StatusBanner assignment={assignment} nowMs={nowMs} />
      <Card style={styles.card}>
        {description !== '' && <Text style={styles.description}>{description}</Text>}
        {addressText !== '' && <IconText icon="business-outline">{addressText}</IconText>}
        <IconText icon="calendar-outline" isAlert={dueDate.isOverdue}>
          {dueDate.label}
        </IconText>
        <IconText icon="document-text-outline">{templateName}</IconText>
      </Card>
    </View>
  );
});

const styles = StyleSheet.create({
  summary: { gap: SPACING.sm },
  card: { gap: 6, padding: 14 },
  description: { fontSize: 15, marginBottom: 2 },
});
