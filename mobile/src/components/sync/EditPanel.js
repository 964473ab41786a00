import { EDIT_KINDS } from '@turnkey/domain/edits/index';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { refreshParts } from '@/config/queryClient';
import { confirmMove } from '@/hooks/useCard';
import { Button } from '@/kit/Button';
import { InfoRow } from '@/kit/InfoRow';
import { Panel } from '@/kit/Panel';
import { showFailure } from '@/kit/showFailure';
import { Text } from '@/kit/Text';
import { radius, space, tones } from '@/theme';
import { openLink } from '@/utils/openLink';
import { sectionLink } from '../projects/projectLinks';
import { ReasonSheet } from '../schedule/ReasonSheet';
import { editValues } from './editValues';

const joined = (words) => words.filter(Boolean).join(' · ');

function Value({ caption, text, style }) {
  return (
    <View style={style}>
      <Text variant="caption" tone="muted">
        {caption}
      </Text>
      <Text selectable>{text}</Text>
    </View>
  );
}

function BothValues({ label, mine, kept, authorName }) {
  const { t } = useTranslation();
  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      <View style={styles.row}>
        <Value caption={t('sync.mine')} text={mine} style={styles.version} />
        <Value caption={joined([t('sync.kept'), authorName])} text={kept} style={styles.version} />
      </View>
    </View>
  );
}

/** An edit whose values the server does not hold: why, what they were, and the buttons given. */
export function EditPanel({ edit, context, cause, tone = 'danger', children, ...props }) {
  const { i18n } = useTranslation();
  return (
    <Panel {...props}>
      <View>
        <Text variant="caption" tone="muted">
          {joined(context)}
        </Text>
        <Text variant="strong" selectable>
          {edit.label}
        </Text>
      </View>
      <InfoRow icon="alert-circle-outline" tone={tone}>
        {cause}
      </InfoRow>
      {editValues(edit, i18n).map((value) =>
        value.kept ? (
          <BothValues key={value.label} {...value} />
        ) : (
          <Value key={value.label} caption={value.label} text={value.mine} />
        ),
      )}
      <View style={[styles.row, styles.actions]}>{children}</View>
    </Panel>
  );
}

// A move that is made again asks what it would ask on the board.
const confirmEdit = (kind, record, { column = record.column }) =>
  kind !== 'moveCard' || confirmMove(record, column);

/** `redo(edit, confirm)` makes the edit again. One that needs a reason by now is given it first. */
export function RedoButton({ title, edit, redo }) {
  const [isBusy, setBusy] = useState(false);
  const [asksReason, setAsksReason] = useState(false);
  function press() {
    setBusy(true);
    redo(edit, confirmEdit)
      .catch((error) =>
        error.code === 'reason_required' ? setAsksReason(true) : showFailure(error),
      )
      .finally(() => setBusy(false));
  }
  return (
    <>
      <Button compact title={title} busy={isBusy} onPress={press} />
      {asksReason && (
        <ReasonSheet
          onSave={({ reason }) => redo({ ...edit, body: { ...edit.body, reason } }, confirmEdit)}
          onClose={() => setAsksReason(false)}
        />
      )}
    </>
  );
}

/** Leads to the card that an edit is about, or else to its section. */
export function OpenButton({ edit: { kind, targetId }, project, onOpen }) {
  const { t } = useTranslation();
  const { part } = EDIT_KINDS[kind];
  const isAboutCard = part === 'board' && targetId !== project.id;
  function open() {
    onOpen?.();
    refreshParts(project.id, [part]);
    openLink(sectionLink(project, isAboutCard ? `cards/${targetId}` : part));
  }
  return <Button compact variant="secondary" title={t('sync.open')} onPress={open} />;
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  version: {
    flexGrow: 1,
    flexBasis: 200,
    padding: space.sm,
    borderRadius: radius.sm,
    backgroundColor: tones.neutral.ground,
  },
  actions: { marginTop: space.xs },
});
