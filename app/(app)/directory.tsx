import { DirectoryScreen } from '@/components/directory/directory-screen';

export default function DirectoryRoute() {
  return <DirectoryScreen />;
}
