import type { IconName } from '@/constants/icons';
import { RADII } from '@/constants/theme';
import type { Schemas } from '@/lib/api/types';
import { MediaImage } from '../photos/media-image';
import { IconTile } from '../ui/icon-tile';

const THUMBNAIL_SIZE = 56;

const CATEGORY_ICONS = new Map<string, IconName>([
  ['access', 'stairs'],
  ['lifting', 'precision-manufacturing'],
  ['safety', 'health-and-safety'],
  ['vehicles', 'local-shipping'],
]);

export function EquipmentThumbnail({ equipment }: { equipment: Schemas['EquipmentSummary'] }) {
  const icon = CATEGORY_ICONS.get(equipment.category.toLowerCase()) ?? 'handyman';
  const tile = <IconTile icon={icon} tone="neutral" size={THUMBNAIL_SIZE} />;
  if (!equipment.photoUrl) return tile;
  const style = { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: RADII.button };
  return <MediaImage url={equipment.photoUrl} style={style} fallback={tile} />;
}
