import { isPicture } from '@turnkey/domain/documents/files';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useProject } from '@/context/ProjectContext';
import { fromFiles, pickFiles } from '@/hooks/pickFiles';
import { editDocument, uploadDocuments } from '@/hooks/useDocuments';
import { downloadDocument } from '@/hooks/useFiles';
import { useOpened, useResource } from '@/hooks/useResource';
import { BottomBar } from '@/kit/BottomBar';
import { Button } from '@/kit/Button';
import { EmptyState } from '@/kit/EmptyState';
import { Panel } from '@/kit/Panel';
import { Pills } from '@/kit/Pills';
import { isUnsentFile } from '@/sync/uploads/held';
import { space } from '@/theme';
import { FileLabel } from '../files/FileLabel';
import { PickProblems } from '../files/PickProblems';
import { UploadRow } from '../files/UploadRow';
import { Viewer } from '../files/Viewer';
import { PanelList } from '../page/PanelList';
import { QueryState } from '../page/QueryState';
import { DocumentMenu } from './DocumentMenu';
import { DocumentPanel } from './DocumentPanel';
import { SettingsSheet } from './SettingsSheet';
import { useCategories } from './useCategories';

const ALL = 'all';
// What this device's own uploads are shown on until the list has been fetched.
const UNFETCHED = { placeholderData: { documents: [], revision: -1 } };

const within = (filter, documents) =>
  documents.filter(({ category }) => filter === ALL || category === filter);

function CategoryFilter({ documents, value, onChange }) {
  const { t } = useTranslation();
  const options = [ALL, ...useCategories()].map((category) => ({
    value: category,
    label: t(`documents.filter.${category}`),
    count: within(category, documents).length || undefined,
  }));
  const label = t('documents.categoryLabel');
  return <Pills label={label} options={options} value={value} onChange={onChange} />;
}

function NoDocuments({ isFiltered }) {
  const { t } = useTranslation();
  const { can } = useProject();
  return (
    <EmptyState
      icon="folder-open-outline"
      title={t(isFiltered ? 'documents.noneInCategory' : 'documents.none')}
      text={t(can('editDocuments') ? 'documents.noneForEditor' : 'documents.noneForReader')}
    />
  );
}

function EditSheet({ document, onClose }) {
  const { t } = useTranslation();
  const opened = useOpened('documents', document.projectId, document);
  return (
    <SettingsSheet
      title={document.fileName}
      action={t('common.save')}
      initial={{
        fileName: opened.fileName,
        category: opened.category,
        clientVisible: opened.clientVisible,
      }}
      onSave={(settings) => editDocument(opened, settings)}
      onClose={onClose}
    />
  );
}

export function DocumentsView() {
  const { t } = useTranslation();
  const { project, can } = useProject();
  const query = useResource('documents', project.id, undefined, UNFETCHED);
  const all = query.data?.documents ?? [];
  const documents = all.filter((document) => !isUnsentFile(document));
  const [openedId, setOpenedId] = useState(null);
  const open = (document) =>
    isPicture(document) ? setOpenedId(document.id) : downloadDocument(document);
  const [filter, setFilter] = useState(ALL);
  const [sheet, setSheet] = useState({});
  const [problems, setProblems] = useState([]);
  const list = useRef(null);
  const close = () => setSheet({});

  async function pick() {
    const picked = await pickFiles(fromFiles);
    setProblems(picked.problems);
    if (picked.files.length > 0) setSheet({ files: picked.files });
  }

  async function upload(settings) {
    await uploadDocuments(project, sheet.files, settings);
    if (settings.category !== filter) setFilter(ALL);
    list.current.scrollToOffset({ offset: 0 });
  }

  const renderItem = ({ item }) =>
    isUnsentFile(item) ? (
      <Panel>
        <UploadRow file={item} />
      </Panel>
    ) : (
      <DocumentPanel document={item} onOpen={open} onMenu={(menu) => setSheet({ menu })} />
    );

  return (
    <View style={styles.fill}>
      {documents.length > 0 && (
        <CategoryFilter documents={documents} value={filter} onChange={setFilter} />
      )}
      <PanelList
        key={filter}
        ref={list}
        data={[...all.filter(isUnsentFile), ...within(filter, documents)]}
        renderItem={renderItem}
        refetch={query.refetch}
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <QueryState query={query.isPlaceholderData ? { ...query, data: undefined } : query}>
            {() => <NoDocuments isFiltered={documents.length > 0} />}
          </QueryState>
        }
      />
      {can('editDocuments') && (
        <BottomBar>
          <PickProblems problems={problems} onDismiss={() => setProblems([])} style={styles.row} />
          <Button
            icon="cloud-upload-outline"
            title={t('documents.pick')}
            onPress={pick}
            style={styles.row}
          />
        </BottomBar>
      )}
      {sheet.files && (
        <SettingsSheet
          title={t('documents.uploadTitle', { count: sheet.files.length })}
          action={t('documents.upload')}
          initial={{ category: filter === ALL ? undefined : filter, clientVisible: false }}
          onSave={upload}
          onClose={close}
        >
          <PickProblems problems={problems} />
          {sheet.files.map((file) => (
            <FileLabel key={file.id} file={file} />
          ))}
        </SettingsSheet>
      )}
      {sheet.menu && (
        <DocumentMenu
          document={sheet.menu}
          onEdit={() => setSheet({ edited: sheet.menu })}
          onClose={close}
        />
      )}
      {sheet.edited && <EditSheet document={sheet.edited} onClose={close} />}
      <Viewer
        pictures={within(filter, documents).filter(isPicture)}
        openedId={openedId}
        onClose={() => setOpenedId(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  list: { flexGrow: 1, paddingTop: space.sm },
  row: { width: '100%' },
});
