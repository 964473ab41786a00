import { Unavailable } from '@/components/page/Unavailable';

export default function NotFoundScreen() {
  return <Unavailable />;
}
