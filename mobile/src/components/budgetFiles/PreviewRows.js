import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/kit/Badge';
import { Panel } from '@/kit/Panel';
import { Text } from '@/kit/Text';
import { colors, space } from '@/theme';
import { lineFigures } from '@/utils/lineFigures';
import { SumRow } from '../budget/SumRow';

const PROBLEM_TONES = { left_out: 'danger', differs: 'warning', note: 'info' };

function Problem({ row, kind, message, text }) {
  const { t } = useTranslation();
  const where = row ? `${t('budgetFiles.row', { row })} · ` : '';
  return (
    <Panel testID="import-problem">
      <Badge tone={PROBLEM_TONES[kind]}>{where + t(`budgetFiles.problemKinds.${kind}`)}</Badge>
      {text ? (
        <Text variant="label" numberOfLines={3}>
          {text}
        </Text>
      ) : null}
      <Text variant="small">{message}</Text>
    </Panel>
  );
}

function Section({ name, total, existingSectionId }) {
  const { t } = useTranslation();
  return (
    <View style={styles.section}>
      <SumRow variant="heading" label={name} amount={total} />
      {existingSectionId && (
        <Text variant="caption" tone="muted">
          {t('budgetFiles.joinsSection')}
        </Text>
      )}
    </View>
  );
}

function Line(line) {
  const { t, i18n } = useTranslation();
  return (
    <View style={styles.line}>
      <SumRow label={line.name} amount={line.total} />
      <Text tabular variant="small" tone="muted">
        {lineFigures(line, i18n.language)}
      </Text>
      {line.duplicate && (
        <Badge tone="warning" icon="copy-outline">
          {t(`budgetFiles.duplicates.${line.duplicate}`)}
        </Badge>
      )}
    </View>
  );
}

function OtherRow({ row, text }) {
  const { t } = useTranslation();
  return (
    <Text variant="small" tone="muted" numberOfLines={2}>
      {t('budgetFiles.row', { row })}: {text}
    </Text>
  );
}

const entry = (Row) => (props) => ({ Row, props });

const PARTS = {
  lines: ({ sections }) =>
    sections.flatMap((section) => [entry(Section)(section), ...section.items.map(entry(Line))]),
  problems: ({ problems }) => problems.map(entry(Problem)),
  otherRows: ({ otherRows }) => otherRows.map(entry(OtherRow)),
};

/** One part of a preview, flattened for a virtualised list. */
export const previewRows = (preview, part) =>
  PARTS[part](preview).map((row, index) => ({ ...row, id: `${part}-${index}` }));

export const renderPreviewRow = ({ item: { Row, props } }) => <Row {...props} />;

const styles = StyleSheet.create({
  section: { paddingTop: space.sm },
  line: { gap: space.xs, paddingTop: space.md, borderTopWidth: 1, borderTopColor: colors.line },
});
