import { Unavailable } from '@/components/Unavailable';

export default function NotFoundScreen() {
  return <Unavailable />;
}
