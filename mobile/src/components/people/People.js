import { SEATS, seatedAs } from '@turnkey/domain/people';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/kit/Button';
import { Text } from '@/kit/Text';
import { space } from '@/theme';
import { Screen } from '../page/Screen';
import { InviteSheet } from './InviteSheet';
import { MemberPanel } from './MemberPanel';
import { MemberSheet } from './MemberSheet';

function Group({ kind, members, onInvite, onOpen }) {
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
        <MemberPanel key={member.id} member={member} onPress={() => onOpen(member.id)} />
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

export function People({ members }) {
  const [inviting, setInviting] = useState(null);
  const [openId, setOpenId] = useState(null);
  const open = members.find(({ id }) => id === openId);

  return (
    <Screen scroll edges={[]} contentStyle={styles.groups}>
      {['client', 'staff'].map((kind) => (
        <Group
          key={kind}
          kind={kind}
          members={seatedAs(members, kind)}
          onInvite={setInviting}
          onOpen={setOpenId}
        />
      ))}
      {inviting && <InviteSheet kind={inviting} onClose={() => setInviting(null)} />}
      {open && <MemberSheet member={open} onClose={() => setOpenId(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  groups: { gap: space.xxl },
  group: { gap: space.md },
});
