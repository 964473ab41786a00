import { Stack } from 'expo-router';
import { stackOptions } from '@/theme';

export default function TeamLayout() {
  return <Stack screenOptions={stackOptions} />;
}
