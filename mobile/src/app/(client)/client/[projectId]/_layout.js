import { Stack } from 'expo-router';
import { ProjectGate } from '@/components/projects/ProjectGate';
import { stackOptions } from '@/theme';

export default function ClientProjectLayout() {
  return (
    <ProjectGate audience="client">{() => <Stack screenOptions={stackOptions} />}</ProjectGate>
  );
}
