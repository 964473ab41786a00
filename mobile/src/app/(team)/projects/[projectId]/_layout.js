import { Stack } from 'expo-router';
import { ProjectGate } from '@/components/projects/ProjectGate';
import { stackOptions } from '@/theme';

export default function TeamProjectLayout() {
  return <ProjectGate audience="team">{() => <Stack screenOptions={stackOptions} />}</ProjectGate>;
}
