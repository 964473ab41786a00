import { Navigator, router, Slot, useSegments } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BoardPlaceProvider } from '@/components/board/place';
import { Screen } from '@/components/page/Screen';
import { sectionLink, sectionsFor, TEAM_SECTIONS } from '@/components/projects/projectLinks';
import { useProject } from '@/context/ProjectContext';
import { EmptyState } from '@/kit/EmptyState';
import { Header } from '@/kit/Header';
import { Pills } from '@/kit/Pills';

/** The section in the address, which stays the same while a screen is open above it. */
function useOpenSection() {
  const [group, section] = useSegments().slice(-2);
  const [open, setOpen] = useState(section);
  if (group === '(sections)' && section !== open) setOpen(section);
  return open;
}

function Sections() {
  const { t } = useTranslation();
  const { project, can } = useProject();
  const open = useOpenSection();
  const options = sectionsFor(project).map(({ name }) => ({
    value: name,
    label: t(`projects.section.${name}`),
  }));
  // After a link, the address names no section until the Slot has mounted once.
  const section = TEAM_SECTIONS.find(({ name }) => name === open);
  const isClosed = Boolean(section) && !can(section.needs);
  const show = (name) => router.replace(sectionLink(project, name));

  const settings = {
    icon: 'settings-outline',
    label: t('projects.settings'),
    onPress: () => router.push(sectionLink(project, 'settings')),
  };
  const header = (
    <>
      <Header
        fullWidth
        title={project.name}
        subtitle={t(`projects.phase.${project.currentPhase}`)}
        back="/"
        action={can('manageProject') && settings}
      />
      {options.length > 1 && (
        <Pills
          joined
          label={t('projects.sections')}
          options={options}
          value={open}
          onChange={show}
        />
      )}
    </>
  );

  return (
    <Screen header={header}>
      {isClosed ? (
        <EmptyState
          icon="lock-closed-outline"
          title={t('common.sectionClosedTitle')}
          text={t('common.sectionClosedText')}
          action={{
            label: t('common.openSection', { name: options[0].label }),
            onPress: () => show(options[0].value),
          }}
        />
      ) : (
        <Slot />
      )}
    </Screen>
  );
}

/** Tells the open section that it has the focus, which a bare Navigator does not. */
function Focus({ children }) {
  // The router needs this drawn exactly when the Navigator is, so it may use no other state.
  'use no memo';
  const { NavigationContent } = Navigator.useContext();
  return <NavigationContent>{children}</NavigationContent>;
}

// The navigator outlives a refused section. If it went with the Slot, the address would fall back
// to an allowed section, which would mount the Slot on the refused one again, without end.
export default function SectionsLayout() {
  return (
    <Navigator>
      <Focus>
        <BoardPlaceProvider>
          <Sections />
        </BoardPlaceProvider>
      </Focus>
    </Navigator>
  );
}
