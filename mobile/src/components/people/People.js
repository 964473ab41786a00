import { LIMITS } from '@turnkey/domain/limits';
import { SEATS, seatedAs } from '@turnkey/domain/people';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useProject } from '@/context/ProjectContext';
import { Button } from '@/kit/Button';
import { Notice } from '@/kit/Notice';
import { shareText } from '@/kit/shareText';
import { Text } from '@/kit/Text';
import { space } from '@/theme';
import { Screen } from '../page/Screen';
import { InviteSheet } from './InviteSheet';
import { MemberPanel } from './MemberPanel';
import { MemberSheet } from './MemberSheet';

function Group({ kind, members, onInvite, onOpen, onShare }) {
  const { t } = useTranslation();
  const { limit, code } = SEATS[kind];
  const isFull = members.length >= limit;
  return (
    <View style={styles.group}>
      <Text role="heading" aria-level={2} variant="heading">
        {t(`people.${kind}.title`)}
      </Text>
      {members.length === 0 && <Text tone="muted">{t(`people.${kind}.empty`)}</Text>}
      {members.map((member) => (
        <View key={member.id} style={styles.member}>
          <MemberPanel member={member} onPress={() => onOpen(member.id)} />
          {member.smsProblem && (
            <Notice tone="danger" action={{ label: t('people.link.share'), onPress: onShare }}>
              {t(`people.smsProblem.${member.smsProblem}`, { limit: LIMITS.invitesToPhonePerDay })}
            </Notice>
          )}
        </View>
      ))}
      <Button
        icon="person-add-outline"
        title={t(`people.${kind}.invite`)}
        variant={members.length === 0 ? 'primary' : 'secondary'}
        disabled={isFull}
        onPress={() => onInvite(kind)}
      />
      {isFull && (
        <Text variant="small" tone="muted">
          {t(`errors.${code}`, { limit })}
        </Text>
      )}
    </View>
  );
}

export function People({ members, appUrl: url }) {
  const { t } = useTranslation();
  const { project } = useProject();
  const [inviting, setInviting] = useState(null);
  const [openId, setOpenId] = useState(null);
  const open = members.find(({ id }) => id === openId);
  const share = () => shareText(t('people.link.message', { project: project.name, url }));

  return (
    <Screen scroll edges={[]} contentStyle={styles.groups}>
      {['client', 'staff'].map((kind) => (
        <Group
          key={kind}
          kind={kind}
          members={seatedAs(members, kind)}
          onInvite={setInviting}
          onOpen={setOpenId}
          onShare={share}
        />
      ))}
      {members.length > 0 && (
        <View>
          <Text variant="small" tone="muted" selectable style={styles.address}>
            {t('people.link.hint', { url })}
          </Text>
          <Button
            variant="plain"
            compact
            icon="share-outline"
            title={t('people.link.share')}
            onPress={share}
          />
        </View>
      )}
      {inviting && <InviteSheet kind={inviting} onClose={() => setInviting(null)} />}
      {open && <MemberSheet member={open} onClose={() => setOpenId(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  groups: { gap: space.xxl },
  group: { gap: space.md },
  member: { gap: space.xs },
  address: { textAlign: 'center' },
});
