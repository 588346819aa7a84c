import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { SPACING } from '@/constants/theme';
import type { Schemas } from '@/lib/api/types';
import { joinDetails } from '@/lib/text';
import { AppText } from '../ui/app-text';
import { ListItem, type ListItemProps } from '../ui/list-item';
import { Row } from '../ui/stack';
import { EquipmentThumbnail } from './equipment-thumbnail';

interface EquipmentListItemProps extends Pick<ListItemProps, 'description' | 'onPress'> {
  equipment: Schemas['EquipmentSummary'];
  /** A line under the description. */
  detail?: string;
  tags?: ReactNode;
}

/** An item's photo and name. The second line defaults to its reference and category. */
export function EquipmentListItem({ equipment, description, detail, tags, onPress }: EquipmentListItemProps) {
  return (
    <ListItem
      leading={<EquipmentThumbnail equipment={equipment} />}
      label={equipment.name}
      description={description ?? joinDetails(equipment.reference, equipment.category)}
      onPress={onPress}
    >
      {Boolean(detail) && (
        <AppText variant="detail" color="secondaryText" numberOfLines={3}>
          {detail}
        </AppText>
      )}
      {tags && (
        <Row gap="xs" canWrap style={{ marginTop: SPACING.xs }}>
          {tags}
        </Row>
      )}
    </ListItem>
  );
}

/** With `jobId`, a reservation made from the detail screen starts with that job. */
export function openEquipment(id: string, jobId?: string): void {
  router.push({ pathname: '/equipment/[id]', params: { id, ...(jobId && { jobId }) } });
}
