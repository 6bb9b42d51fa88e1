import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import type { DoneStatus } from '../../export/exportJob';
import { describeStepDown } from '../../export/labels';

interface ResultCardProps {
  status: DoneStatus;
  onChangeOptions: () => void;
}

export function ResultCard({
  status: { plan, output },
  onChangeOptions,
}: ResultCardProps) {
  const stepDown = describeStepDown(plan.request.size, output.size);
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <Icon name="checkmark-circle" size={40} color="success" />
        <View role="status" aria-live="polite" style={styles.labels}>
          <AppText variant="heading">Your file is ready</AppText>
          <AppText color="textMuted" numberOfLines={1} ellipsizeMode="middle">
            {output.path.split('/').pop()}
          </AppText>
        </View>
      </View>
      {stepDown && <Notice tone="warning" {...stepDown} />}
      <Button
        label="Export another"
        icon="options-outline"
        onPress={onChangeOptions}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center' },
  summary: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  labels: { flex: 1 },
});
