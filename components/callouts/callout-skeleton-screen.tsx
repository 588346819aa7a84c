import { ScrollScreen } from '../screens/scroll-screen';
import { SkeletonList } from '../ui/skeleton-list';

export function CalloutSkeletonScreen() {
  return (
    <ScrollScreen>
      <SkeletonList />
    </ScrollScreen>
  );
}
