import { may } from '@turnkey/domain/rights';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useProjects } from '@/hooks/useProjects';
import { Button } from '@/kit/Button';
import { Field } from '@/kit/form/Field';
import { IconButton } from '@/kit/IconButton';
import { space } from '@/theme';
import { ProjectMenu } from './ProjectMenu';

/** Holds the id of the person's own project that a new one starts from, or null. */
export function LikeProjectField({ control }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'likeProjectId' });
  const [isChoosing, setChoosing] = useState(false);
  const own = (useProjects().data?.projects ?? []).filter((project) =>
    may(project, 'manageProject'),
  );
  const chosen = own.find(({ id }) => id === field.value);
  if (own.length === 0 && !field.value) return null;

  return (
    <Field hint={t('projects.likeHint')} error={fieldState.error?.message}>
      <View style={styles.row}>
        <Button
          variant="secondary"
          icon="copy-outline"
          title={chosen ? t('projects.like', { name: chosen.name }) : t('schedule.likeProject')}
          onPress={() => setChoosing(true)}
          style={styles.choose}
        />
        {field.value && (
          <IconButton
            icon="close"
            label={t('projects.likeNone')}
            onPress={() => field.onChange(null)}
          />
        )}
      </View>
      {isChoosing && (
        <ProjectMenu
          projects={own}
          onPick={({ id }) => field.onChange(id)}
          onClose={() => setChoosing(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  choose: { flex: 1 },
});
