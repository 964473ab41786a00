import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/kit/Button';
import { InfoRow } from '@/kit/InfoRow';
import { Panel } from '@/kit/Panel';
import { showFailure } from '@/kit/showFailure';
import { Text } from '@/kit/Text';
import { outbox } from '@/sync';
import { canRetry, causeOf } from '@/sync/queue/problems';
import { space } from '@/theme';
import { formatMoment } from '@/utils/dates';
import { typedValues } from './typedValues';

export function NotSentEdit({ edit, projectName }) {
  const translation = useTranslation();
  const { t, i18n } = translation;
  const [isRetrying, setRetrying] = useState(false);
  const action = t(
    `sync.action.${edit.kind === 'changeStage' ? (edit.body.kind ?? edit.kind) : edit.kind}`,
  );
  const context = [action, projectName, formatMoment(edit.editedAt, i18n.language)];

  function retry() {
    setRetrying(true);
    outbox
      .retry(edit)
      .catch(showFailure)
      .finally(() => setRetrying(false));
  }

  return (
    <Panel style={styles.panel}>
      <View>
        <Text variant="caption" tone="muted">
          {context.filter(Boolean).join(' · ')}
        </Text>
        <Text variant="strong" selectable>
          {edit.label}
        </Text>
      </View>
      <InfoRow icon="alert-circle-outline" tone="danger">
        {causeOf(edit, t)}
      </InfoRow>
      {typedValues(edit, translation).map(({ label, text }) => (
        <View key={label}>
          <Text variant="caption" tone="muted">
            {label}
          </Text>
          <Text selectable>{text}</Text>
        </View>
      ))}
      <View style={styles.actions}>
        {edit.isStuck && (
          <Button
            compact
            title={t('sync.setAside')}
            onPress={() => outbox.setAside(edit).catch(showFailure)}
          />
        )}
        {edit.problem && canRetry(edit) && (
          <Button
            compact
            title={t(edit.superseded ? 'sync.useMine' : 'sync.sendAgain')}
            busy={isRetrying}
            onPress={retry}
          />
        )}
        {edit.problem && (
          <Button
            compact
            variant="secondary"
            title={t('sync.dismiss')}
            onPress={() => outbox.dismiss(edit)}
          />
        )}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, marginTop: space.xs },
});
