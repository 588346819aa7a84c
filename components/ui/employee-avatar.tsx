import { View } from 'react-native';
import { RADII, TONES, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { getInitials } from '@/lib/text';
import { MediaImage } from '../photos/media-image';
import { AppText } from './app-text';
import { Row } from './stack';

const AVATAR_TONES: Tone[] = ['info', 'success', 'warning', 'accent'];
const AVATAR_SIZES = {
  small: { diameter: 32, variant: 'caption' },
  medium: { diameter: 44, variant: 'bodyStrong' },
  large: { diameter: 80, variant: 'screenTitle' },
} as const;
const MAX_GROUP_SIZE = 3;

interface Person {
  name: string;
  photoUrl?: string | null;
}

/** Decorative: the name is shown or announced beside it. */
export function EmployeeAvatar({ employee, size = 'medium' }: { employee: Person; size?: keyof typeof AVATAR_SIZES }) {
  const colors = useTheme();
  const { diameter, variant } = AVATAR_SIZES[size];
  const nameHash = [...employee.name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const { foreground, background } = TONES[AVATAR_TONES[nameHash % AVATAR_TONES.length] ?? 'info'];
  const shape = { width: diameter, height: diameter, borderRadius: RADII.pill };
  const initials = (
    <View
      aria-hidden
      style={[shape, { alignItems: 'center', justifyContent: 'center', backgroundColor: colors[background] }]}
    >
      <AppText variant={variant} color={foreground} allowFontScaling={false}>
        {getInitials(employee.name)}
      </AppText>
    </View>
  );
  return employee.photoUrl ? <MediaImage url={employee.photoUrl} style={shape} fallback={initials} /> : initials;
}

export function AvatarGroup({ employees }: { employees: (Person & { id: string })[] }) {
  const hiddenCount = employees.length - MAX_GROUP_SIZE;
  return (
    <Row gap="xs" accessible role="img" aria-label={employees.map(({ name }) => name).join(', ')}>
      {employees.slice(0, MAX_GROUP_SIZE).map((employee) => (
        <EmployeeAvatar key={employee.id} employee={employee} size="small" />
      ))}
      {hiddenCount > 0 && (
        <AppText variant="detailStrong" color="secondaryText" isCompact>
          +{hiddenCount}
        </AppText>
      )}
    </Row>
  );
}
