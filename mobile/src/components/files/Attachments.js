import { isPicture } from '@turnkey/domain/documents/files';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useProject } from '@/context/ProjectContext';
import { downloadDocument } from '@/hooks/useFiles';
import { InfoRow } from '@/kit/InfoRow';
import { Tappable } from '@/kit/Tappable';
import { isUnsentFile } from '@/sync/uploads/held';
import { radius, space, useIsWide } from '@/theme';
import { FileLabel, RemoveFile } from './FileLabel';
import { Picture } from './Picture';
import { UploadRow } from './UploadRow';
import { Viewer } from './Viewer';

// Width over height. A picture outside these is cropped until it is opened.
const ASPECT = { tallest: 3 / 4, usual: 4 / 3, widest: 1.8 };
const MOST_HEIGHT = 460;

const aspectOf = ({ width, height }) =>
  width ? Math.min(Math.max(width / height, ASPECT.tallest), ASPECT.widest) : ASPECT.usual;

/** Full rows, with the shorter ones, whose pictures are larger, on top. */
function inRows(pictures, perRow) {
  const rows = [];
  const left = [...pictures];
  for (let count = Math.ceil(left.length / perRow); count > 0; count -= 1) {
    rows.push(left.splice(0, Math.floor(left.length / count)));
  }
  return rows;
}

/** The pictures of a row are of one height, and each keeps its shape. */
function Row({ pictures, large, onOpen }) {
  const aspectRatio = pictures.reduce((sum, picture) => sum + aspectOf(picture), 0);
  return (
    <View style={[styles.row, { aspectRatio, maxWidth: MOST_HEIGHT * aspectRatio }]}>
      {pictures.map((picture) => (
        <Tappable
          key={picture.id}
          aria-label={picture.fileName}
          onPress={() => onOpen(picture.id)}
          style={[styles.tile, { flex: aspectOf(picture) * 10 }]}
        >
          <Picture file={picture} large={large} style={styles.fill} />
        </Tappable>
      ))}
    </View>
  );
}

/** The files of a message, comment or card: pictures, then other files, then those still going up. */
export function Attachments({ files = [], missing, large, onRemove }) {
  const { t } = useTranslation();
  const projectId = useProject().project.id;
  const isWide = useIsWide();
  const [openedId, setOpenedId] = useState(null);
  if (files.length === 0 && !missing) return null;
  const sent = files.filter((file) => !isUnsentFile(file)).map((file) => ({ ...file, projectId }));
  const pictures = sent.filter(isPicture);
  const perRow = (large && !isWide ? 1 : 2) + Number(pictures.length > 4);

  return (
    <View style={styles.list}>
      {inRows(pictures, perRow).map((row) => (
        <Row
          key={row[0].id}
          pictures={row}
          large={large && row.length === 1}
          onOpen={setOpenedId}
        />
      ))}
      {sent
        .filter((file) => !isPicture(file))
        .map((file) => (
          <View key={file.id} style={styles.file}>
            <Tappable onPress={() => downloadDocument(file)} style={styles.fill}>
              <FileLabel file={file} />
            </Tappable>
            {onRemove && <RemoveFile file={file} onRemove={onRemove} />}
          </View>
        ))}
      {files.filter(isUnsentFile).map((file) => (
        <UploadRow key={file.id} file={file} />
      ))}
      {missing > 0 && <InfoRow icon="lock-closed-outline">{t('chat.fileUnavailable')}</InfoRow>}
      <Viewer
        pictures={pictures}
        openedId={openedId}
        onRemove={onRemove}
        onClose={() => setOpenedId(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.xs },
  row: { width: '100%', flexDirection: 'row', gap: space.xs },
  tile: { borderRadius: radius.md },
  fill: { flex: 1 },
  file: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.xs },
});
