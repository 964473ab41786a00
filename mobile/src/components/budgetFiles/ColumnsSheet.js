import { COLUMN_ROLES } from '@turnkey/domain/import/roles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/kit/Button';
import { Chips } from '@/kit/form/Chips';
import { Sheet } from '@/kit/Sheet';
import { Text } from '@/kit/Text';
import { space } from '@/theme';
import { ReadFailure } from './ReadFailure';

const UNUSED = 'unused';

/** Corrects which column holds what, and reads the source again that way. */
export function ColumnsSheet({ reading: { preview, source }, read, onClose }) {
  const { t } = useTranslation();
  const { columns, sheet } = preview;
  const [mapping, setMapping] = useState(() =>
    Object.fromEntries(columns.filter(({ role }) => role).map(({ role, index }) => [role, index])),
  );
  const options = [...COLUMN_ROLES, UNUSED].map((value) => ({
    value,
    label: t(`budgetFiles.roles.${value}`),
  }));

  // A column has one role and a role one column, so a choice takes the role from where it was.
  function assign(index, role) {
    const others = Object.entries(mapping).filter(([, column]) => column !== index);
    setMapping({ ...Object.fromEntries(others), ...(role !== UNUSED && { [role]: index }) });
  }

  const footer = (
    <View style={styles.group}>
      <ReadFailure error={read.error} />
      <Button
        title={t('budgetFiles.applyColumns')}
        busy={read.isPending}
        disabled={Object.keys(mapping).length === 0}
        onPress={() => read.mutate({ load: () => source, params: { sheet, ...mapping } })}
      />
    </View>
  );

  return (
    <Sheet title={t('budgetFiles.columns')} onClose={onClose} footer={footer}>
      {columns.map(({ index, header, samples }) => {
        const name = header || t('budgetFiles.column', { number: index + 1 });
        return (
          <View key={index} style={styles.group}>
            <Text variant="strong">{name}</Text>
            <Text variant="small" tone="muted" numberOfLines={2}>
              {samples.join(' · ')}
            </Text>
            <Chips
              label={name}
              options={options}
              value={COLUMN_ROLES.find((role) => mapping[role] === index) ?? UNUSED}
              onChange={(role) => assign(index, role)}
            />
          </View>
        );
      })}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  group: { flexGrow: 1, gap: space.xs },
});
