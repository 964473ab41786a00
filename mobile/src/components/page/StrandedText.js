import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { stranded } from '@/hooks/drafts';
import { Button } from '@/kit/Button';
import { Notice } from '@/kit/Notice';
import { Sheet } from '@/kit/Sheet';
import { Text } from '@/kit/Text';
import { useStore } from '@/utils/useStore';

/** Leads to text whose form is gone, from every screen, until the person drops it. */
export function StrandedText() {
  const { t } = useTranslation();
  const texts = useStore(stranded);
  const [isOpen, setOpen] = useState(false);
  if (texts.length === 0) return null;

  function drop() {
    setOpen(false);
    stranded.set([]);
  }

  return (
    <>
      <Notice
        tone="warning"
        action={{ label: t('common.strandedShow'), onPress: () => setOpen(true) }}
        style={styles.strip}
      >
        {t('common.strandedTitle')}
      </Notice>
      {isOpen && (
        <Sheet
          title={t('common.strandedTitle')}
          onClose={() => setOpen(false)}
          footer={<Button variant="danger" title={t('common.strandedDrop')} onPress={drop} />}
        >
          <Text tone="muted">{t('common.strandedText')}</Text>
          {texts.map(({ label, text }, index) => (
            <View key={index}>
              {label ? <Text variant="label">{label}</Text> : null}
              <Text selectable>{text}</Text>
            </View>
          ))}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ strip: { borderRadius: 0 } });
