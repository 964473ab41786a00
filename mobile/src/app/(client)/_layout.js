import { Stack } from 'expo-router';
import { stackOptions } from '@/theme';

export default function ClientLayout() {
  return <Stack screenOptions={stackOptions} />;
}
