import { LIMITS } from '@turnkey/domain/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useProject } from '@/context/ProjectContext';
import { fromCamera, fromFiles, fromPhotos, pickFiles } from '@/hooks/pickFiles';
import { Button } from '@/kit/Button';
import { IconButton } from '@/kit/IconButton';
import { MenuSheet } from '@/kit/MenuSheet';
import { useIsWide } from '@/theme';
import { DocumentChoice } from './DocumentChoice';
import { showPickProblems } from './PickProblems';

/** Calls `onChange` with `files` and those chosen. A paperclip, or with a `title` a button. */
export function AttachButton({ files = [], onChange, title, style }) {
  const { t } = useTranslation();
  const { can } = useProject();
  const isDesk = useIsWide() && Platform.OS === 'web';
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);

  function add({ files: chosen, problems = [] }) {
    const all = [...files, ...chosen];
    const tooMany = t('errors.too_many_attachments', { limit: LIMITS.attachments });
    showPickProblems(all.length > LIMITS.attachments ? [tooMany, ...problems] : problems);
    const fitting = all.slice(0, LIMITS.attachments);
    if (fitting.length > files.length) onChange(fitting);
  }

  const source = (icon, name, onPress) => ({ icon, label: t(`documents.from.${name}`), onPress });
  const pick = (picker) => async () => add(await pickFiles(picker));
  const sources = [
    !isDesk && source('camera-outline', 'camera', pick(fromCamera)),
    source('image-outline', 'photos', pick(fromPhotos)),
    source('document-outline', 'files', pick(fromFiles)),
    can('viewDocuments') && source('folder-outline', 'project', () => setSheet('documents')),
  ];
  const opener = { icon: 'attach', style, onPress: () => setSheet('sources') };

  return (
    <>
      {title ? (
        <Button {...opener} variant="secondary" title={title} />
      ) : (
        <IconButton {...opener} label={t('documents.attach')} />
      )}
      {sheet === 'sources' && (
        <MenuSheet title={t('documents.attach')} actions={sources} onClose={close} />
      )}
      {sheet === 'documents' && (
        <DocumentChoice
          except={files}
          onChoose={(document) => add({ files: [document] })}
          onClose={close}
        />
      )}
    </>
  );
}
