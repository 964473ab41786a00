import { ZERO } from '@turnkey/domain/budget/figures';
import { compareMoney } from '@turnkey/domain/money';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useProject } from '@/context/ProjectContext';
import { useBudgetChanges } from '@/hooks/useBudget';
import { Button } from '@/kit/Button';
import { Sheet } from '@/kit/Sheet';
import { Text } from '@/kit/Text';
import { lineFigures } from '@/utils/lineFigures';
import { QueryState } from '../page/QueryState';
import { agreedOn, AgreedPanel } from './AgreedPanel';
import { SumRow } from './SumRow';

const PAGE = 50;

function Change({ change: { kind, name, sectionName, from, to, effect } }) {
  const { t, i18n } = useTranslation();
  const figures = new Set(
    [from, to].filter(Boolean).map((line) => lineFigures(line, i18n.language)),
  );
  const facts = [
    `${sectionName} · ${t(`agreed.kind.${kind}`)}`,
    from && from.name !== name && t('agreed.wasNamed', { name: from.name }),
    [...figures].join(' → '),
  ];
  return (
    <View testID="agreed-change">
      <SumRow
        sign
        variant="strong"
        label={name}
        amount={effect !== ZERO && effect}
        tone={compareMoney(effect, 0) < 0 ? 'success' : 'text'}
      />
      <Text variant="small" tone="muted">
        {facts.filter(Boolean).join('\n')}
      </Text>
    </View>
  );
}

function Changes({ reply }) {
  const { t, i18n } = useTranslation();
  const { changes, earlier } = reply;
  const [count, setCount] = useState(PAGE);
  return (
    <>
      <AgreedPanel budget={reply} />
      {changes.length === 0 && <Text tone="muted">{t('agreed.noChanges')}</Text>}
      {changes.slice(0, count).map((change) => (
        <Change key={change.id} change={change} />
      ))}
      {changes.length > count && (
        <Button
          variant="secondary"
          title={t('agreed.more', { left: changes.length - count })}
          onPress={() => setCount(count + PAGE)}
        />
      )}
      {earlier.length > 1 && (
        <>
          <Text variant="heading">{t('agreed.earlier')}</Text>
          {earlier.map((agreement, index) => (
            <SumRow key={index} label={agreedOn(agreement, i18n)} amount={agreement.total} />
          ))}
        </>
      )}
    </>
  );
}

/** Why the total is not what was agreed: the lines that differ, largest first. */
export function ChangesSheet({ onClose }) {
  const { t } = useTranslation();
  const query = useBudgetChanges(useProject().project.id);
  return (
    <Sheet title={t('agreed.whatChanged')} onClose={onClose}>
      <QueryState query={query}>{(reply) => <Changes reply={reply} />}</QueryState>
    </Sheet>
  );
}
