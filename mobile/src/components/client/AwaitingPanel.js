import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useProject } from '@/context/ProjectContext';
import { useRequests } from '@/hooks/useRequests';
import { Button } from '@/kit/Button';
import { Icon } from '@/kit/Icon';
import { Money } from '@/kit/Money';
import { Notice } from '@/kit/Notice';
import { Panel } from '@/kit/Panel';
import { Tappable } from '@/kit/Tappable';
import { Text } from '@/kit/Text';
import { sizes, space, tones } from '@/theme';
import { CARD_ICONS } from '../card/cardLook';
import { QueryState } from '../page/QueryState';
import { sectionLink } from '../projects/projectLinks';

const SHOWN = 3;

function Awaiting({ cards }) {
  const { t } = useTranslation();
  const { project } = useProject();
  const opens = (screen) => () => router.push(sectionLink(project, screen));
  if (cards.length === 0) return <Notice tone="success">{t('client.nothingAwaits')}</Notice>;

  return (
    <Panel testID="home-requests" style={styles.panel}>
      <Text role="heading" aria-level={2} variant="label" tone="warning">
        {t('client.awaitsYou')}
      </Text>
      {cards.slice(0, SHOWN).map((card) => (
        <Tappable key={card.id} onPress={opens(`cards/${card.id}`)} style={styles.row}>
          <Icon name={CARD_ICONS[card.type]} tone="warning" />
          <View style={styles.words}>
            <Text variant="strong" numberOfLines={2}>
              {card.title}
            </Text>
            {card.amount ? <Money amount={card.amount} variant="small" tone="muted" /> : null}
          </View>
          <Icon name="chevron-forward" size={18} tone="warning" />
        </Tappable>
      ))}
      {cards.length > SHOWN && (
        <Button
          compact
          variant="plain"
          title={t('client.andMore', { count: cards.length - SHOWN })}
          onPress={opens('requests')}
        />
      )}
    </Panel>
  );
}

/** What is needed from the client: the requests that have waited longest. */
export function AwaitingPanel() {
  const query = useRequests(useProject().project.id);
  return <QueryState query={query}>{({ awaiting }) => <Awaiting cards={awaiting} />}</QueryState>;
}

const styles = StyleSheet.create({
  panel: {
    gap: 0,
    paddingBottom: space.sm,
    borderColor: tones.warning.edge,
    backgroundColor: tones.warning.ground,
  },
  row: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.xs,
  },
  words: { flex: 1 },
});
