import { LazyHome } from '@/components/client/LazyHome';

export default function ClientHomeScreen() {
  return <LazyHome />;
}
