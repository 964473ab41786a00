import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { Text as NativeText, StyleSheet, View } from 'react-native';
import { useIsPending } from '@/hooks/useResource';
import { Button } from '@/kit/Button';
import { Icon } from '@/kit/Icon';
import { IconButton } from '@/kit/IconButton';
import { Money } from '@/kit/Money';
import { Tappable } from '@/kit/Tappable';
import { Text } from '@/kit/Text';
import { colors, space } from '@/theme';
import { Balance } from './Balance';
import { Cell } from './Cell';
import { cellText, DEFAULT_QUANTITY } from './cellValues';
import { columns, isNumeric, passing, shared, spanning } from './layout';

const HEADINGS = ['name', 'unit', 'qty', 'unitPrice', 'total', 'spent', 'balance'];

function Sum({ column, amount, variant = 'small' }) {
  const style = [columns[column], shared.lone, shared.figure];
  return <Money amount={amount} currency={false} variant={variant} style={style} />;
}

/** The row's menu, if it may be edited, and the mark of an unsent edit. */
function RowEnd({ record, onMenu }) {
  const { t } = useTranslation();
  const isPending = useIsPending(record.id);
  return (
    <View style={columns.menu}>
      {onMenu && (
        <IconButton
          icon="ellipsis-vertical"
          variant="plain"
          tone="muted"
          label={t(record.items ? 'budget.sectionMenu' : 'budget.itemMenu', { name: record.name })}
          onPress={onMenu}
        />
      )}
      {isPending && (
        <View accessible role="img" aria-label={t('common.pending')} style={styles.pending}>
          <Icon name="cloud-upload-outline" size={14} tone="muted" />
        </View>
      )}
    </View>
  );
}

export function HeadRow() {
  const { t } = useTranslation();
  return (
    <View style={shared.row}>
      {HEADINGS.map((column) => (
        <View key={column} style={columns[column]}>
          <Text
            variant="label"
            tone="muted"
            numberOfLines={1}
            style={isNumeric(column) ? shared.figure : shared.text}
          >
            {t(`budgetTable.columns.${column}`)}
          </Text>
        </View>
      ))}
      <View style={columns.menu} />
    </View>
  );
}

export function SectionRow({ section, isCollapsed, onToggle, openSheet }) {
  return (
    <View style={[shared.row, styles.section]}>
      <Tappable aria-expanded={!isCollapsed} onPress={() => onToggle(section)} style={styles.title}>
        <Icon name={isCollapsed ? 'chevron-forward' : 'chevron-down'} size={16} tone="muted" />
        <Text variant="strong" numberOfLines={2} style={styles.name}>
          {section.name}
        </Text>
      </Tappable>
      <Sum column="total" amount={section.total} variant="label" />
      <Sum column="spent" amount={section.spent} variant="label" />
      <View style={columns.balance}>
        <Balance figures={section} />
      </View>
      <RowEnd
        record={section}
        onMenu={openSheet && (() => openSheet({ kind: 'sectionMenu', section }))}
      />
    </View>
  );
}

export function ItemRow({ row, editor, openSheet }) {
  const { t } = useTranslation();
  const { item } = row;
  const openExpenses = () => openSheet({ kind: 'expenses', item });
  return (
    <View style={shared.row}>
      <Cell editor={editor} row={row} field="name" onOpen={openExpenses} />
      <Cell editor={editor} row={row} field="unit" />
      <Cell editor={editor} row={row} field="qty" />
      <Cell editor={editor} row={row} field="unitPrice" />
      <Sum column="total" amount={item.total} />
      <Cell editor={editor} row={row} field="spent" placeholder="—" />
      <Tappable
        aria-label={t('budgetTable.expenses', { name: item.name })}
        onPress={openExpenses}
        style={columns.balance}
      >
        <Balance figures={item} />
      </Tappable>
      <RowEnd record={item} onMenu={editor && (() => openSheet({ kind: 'itemMenu', item }))} />
    </View>
  );
}

/** A line's values alone, which is all that can be read of it while it scrolls by. */
export function PassingRow({ row, hasMenu }) {
  const { i18n } = useTranslation();
  return (
    <View style={shared.row}>
      {HEADINGS.slice(0, -1).map((field) => (
        <NativeText
          key={field}
          numberOfLines={isNumeric(field) ? undefined : 2}
          style={passing[field]}
        >
          {cellText({ row, field }, i18n.language) || (field === 'spent' && '—')}
        </NativeText>
      ))}
      <View style={columns.balance}>
        <Balance figures={row.item} />
      </View>
      <View style={[columns.menu, styles.centre]}>
        {hasMenu && <Icon name="ellipsis-vertical" size={22} />}
      </View>
    </View>
  );
}

export function BlankRow({ row, editor }) {
  const { t } = useTranslation();
  const isBegun = useSyncExternalStore(editor.subscribe, () => editor.isBegun(row));
  const hint = (text) => (isBegun ? text : undefined);
  return (
    <View style={shared.row}>
      <Cell editor={editor} row={row} field="name" placeholder={t('budgetTable.newLine')} />
      <Cell editor={editor} row={row} field="unit" placeholder={hint(t('budgetTable.unitHint'))} />
      <Cell editor={editor} row={row} field="qty" placeholder={hint(DEFAULT_QUANTITY)} />
      <Cell
        editor={editor}
        row={row}
        field="unitPrice"
        placeholder={hint(t('budgetTable.priceHint'))}
      />
      <View style={columns.total} />
      <View style={columns.spent} />
      <View style={columns.balance}>
        {isBegun && (
          <Button
            compact
            variant="plain"
            icon="return-down-back"
            title={t('common.add')}
            // The cursor stays in the row, which would otherwise be saved as one that was left.
            onMouseDown={(event) => event.preventDefault()}
            onPress={() => editor.addLine(row)}
          />
        )}
      </View>
      <View style={columns.menu} />
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { alignItems: 'center' },
  section: { backgroundColor: colors.sunken },
  title: {
    ...spanning('name', 'unit', 'qty', 'unitPrice'),
    flexDirection: 'row',
    alignItems: 'center',
  },
  name: { flexShrink: 1, paddingHorizontal: space.sm },
  pending: { position: 'absolute', top: 2, right: space.xs, pointerEvents: 'none' },
});
