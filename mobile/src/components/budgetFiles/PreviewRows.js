import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/kit/Badge';
import { Panel } from '@/kit/Panel';
import { Tappable } from '@/kit/Tappable';
import { Text } from '@/kit/Text';
import { colors, sizes, space } from '@/theme';
import { lineFigures } from '@/utils/lineFigures';
import { SumRow } from '../budget/SumRow';

const PROBLEM_TONES = { left_out: 'danger', differs: 'warning', note: 'info' };

const titleOf = ({ line, text, label }, use) =>
  use === 'heading' ? label : (line?.name ?? text ?? label);

/** What a row is now, and a tap for each other thing that it can be. */
function RowUse({ row, use, line, joins, onChoose }) {
  const { t, i18n } = useTranslation();
  const possible = [
    row.discount ? 'discount' : (row.line ?? row.label) && 'line',
    row.label && 'heading',
    'out',
  ];
  return (
    <View style={styles.uses}>
      <Text tabular variant="small" tone="muted" style={styles.now}>
        {use === 'line'
          ? lineFigures(line, i18n.language)
          : t(joins && use === 'heading' ? 'budgetFiles.joinsSection' : `budgetFiles.uses.${use}`)}
      </Text>
      {possible
        .filter((other) => other && other !== use)
        .map((other) => (
          <Tappable
            key={other}
            aria-label={`${t(`budgetFiles.makeIt.${other}`)}: ${titleOf(row, use)}`}
            onPress={() => onChoose(other)}
            style={styles.action}
          >
            <Text variant="small" tone="link">
              {t(`budgetFiles.makeIt.${other}`)}
            </Text>
          </Tappable>
        ))}
    </View>
  );
}

function Duplicate({ kind }) {
  const { t } = useTranslation();
  return (
    <Badge tone="warning" icon="copy-outline" style={styles.mark}>
      {t(`budgetFiles.duplicates.${kind}`)}
    </Badge>
  );
}

export function FileRow({ duplicate, sectionTotal, ...choice }) {
  const { row, use } = choice;
  return (
    <View testID="import-row" style={styles.row}>
      <SumRow
        variant={{ heading: 'heading', out: 'small' }[use]}
        tone={use === 'out' ? 'faint' : 'text'}
        label={titleOf(row, use)}
        amount={use === 'heading' ? sectionTotal : (choice.line ?? row.line)?.total}
      />
      {duplicate && use === 'line' && <Duplicate kind={duplicate} />}
      <RowUse {...choice} />
    </View>
  );
}

/** A remark, with the choice for its `row` if it has one. */
export function Problem({ problem: { row: number, kind, message, text }, ...choice }) {
  const { t } = useTranslation();
  const { row, use } = choice;
  const isAnswered = row && use !== row.use;
  const verdict = t(`budgetFiles.problemKinds.${isAnswered ? 'answered' : kind}`);
  return (
    <Panel testID="import-problem" style={[styles.problem, row && styles.withChoice]}>
      <Badge tone={isAnswered ? 'neutral' : PROBLEM_TONES[kind]}>
        {number ? `${t('budgetFiles.row', { row: number })} · ${verdict}` : verdict}
      </Badge>
      <Text variant="label" numberOfLines={3}>
        {text}
      </Text>
      <Text variant="small">{message}</Text>
      {row && <RowUse {...choice} />}
    </Panel>
  );
}

/** A line that a new version changes `from` one state `to` another; either may be missing. */
export function ChangedLine({ from, to, amount, duplicate }) {
  const { i18n } = useTranslation();
  // A matched line keeps its name and place.
  const { name, section } = from ?? to;
  const figures = [from, to].filter(Boolean).map((line) => lineFigures(line, i18n.language));
  return (
    <View testID="import-change" style={[styles.row, styles.change]}>
      <SumRow sign label={name} amount={amount} />
      <Text tabular variant="small">
        {figures.join(' → ')}
      </Text>
      <Text variant="caption" tone="muted" numberOfLines={1}>
        {section}
      </Text>
      {duplicate && <Duplicate kind={duplicate} />}
    </View>
  );
}

export const GroupTitle = ({ title }) => (
  <Text variant="heading" style={styles.title}>
    {title}
  </Text>
);

const styles = StyleSheet.create({
  row: { paddingTop: space.md, borderTopWidth: 1, borderTopColor: colors.line },
  change: { gap: space.xs, paddingBottom: space.md },
  title: { paddingVertical: space.sm },
  mark: { marginTop: space.xs },
  problem: { marginBottom: space.md },
  withChoice: { paddingBottom: space.xs },
  uses: { flexDirection: 'row', alignItems: 'center', gap: space.lg, minHeight: sizes.touch },
  now: { flex: 1 },
  action: { minHeight: sizes.touch, minWidth: sizes.touch, justifyContent: 'center' },
});
