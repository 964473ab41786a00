import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CardSheet } from '@/components/card/CardSheet';
import { MoveMenu } from '@/components/card/MoveMenu';
import { useVoiceCapture } from '@/components/voice/useVoiceCapture';
import { useProject } from '@/context/ProjectContext';
import { space, useIsWide } from '@/theme';
import { Columns } from './Columns';
import { boardLayout } from './geometry';

const openCard = ({ projectId, id }) => router.push(`/projects/${projectId}/cards/${id}`);

export function Board({ columns }) {
  const { can } = useProject();
  const { width, height, fontScale } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  const isWide = useIsWide();
  const [size, setSize] = useState({ width, height });
  const [addingTo, setAddingTo] = useState(null);
  const [moving, setMoving] = useState(null);
  const [dictate, voiceSheet] = useVoiceCapture(columns.todo);

  function measure({ nativeEvent: { layout } }) {
    // On the web a screen that lies under another measures zero.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  }

  return (
    <>
      <GestureHandlerRootView style={[styles.root, { paddingBottom: bottom }]}>
        <View style={styles.fill} onLayout={measure}>
          <Columns
            columns={columns}
            layout={boardLayout({ ...size, isWide, fontScale })}
            onAdd={can('editBoard') ? setAddingTo : undefined}
            onDictate={can('editBoard') ? dictate : undefined}
            onOpen={openCard}
            onMove={setMoving}
          />
        </View>
      </GestureHandlerRootView>
      {addingTo && <CardSheet column={addingTo} onClose={() => setAddingTo(null)} />}
      {voiceSheet}
      {moving && <MoveMenu card={moving} onClose={() => setMoving(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, paddingTop: space.sm },
  fill: { flex: 1 },
});
