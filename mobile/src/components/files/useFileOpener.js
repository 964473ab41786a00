import { isPicture } from '@turnkey/domain/documents/files';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { downloadDocument, useIsDownloading } from '@/hooks/useFiles';
import { Button } from '@/kit/Button';
import { Sheet } from '@/kit/Sheet';
import { Picture } from './Picture';

const SHARE_OF_SCREEN = 0.55;

function PictureSheet({ document, onClose }) {
  const { t } = useTranslation();
  const height = useWindowDimensions().height * SHARE_OF_SCREEN;
  const footer = (
    <Button
      icon="download-outline"
      title={t('documents.download')}
      busy={useIsDownloading(document)}
      onPress={() => downloadDocument(document)}
    />
  );
  return (
    <Sheet title={document.fileName} onClose={onClose} footer={footer}>
      <Picture document={document} resizeMode="contain" style={{ height }} />
    </Sheet>
  );
}

/** `open(document)` previews a picture, in the `preview` to be rendered, and downloads the rest. */
export function useFileOpener() {
  const [shown, setShown] = useState(null);
  return {
    open: (document) => (isPicture(document) ? setShown(document) : downloadDocument(document)),
    preview: shown && <PictureSheet document={shown} onClose={() => setShown(null)} />,
  };
}
