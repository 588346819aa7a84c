import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { SIZES, SPACING } from '@/constants/theme';
import { openLink } from '@/services/links';
import { AppIcon } from '../ui/app-icon';
import { AppText } from '../ui/app-text';
import { ListItem } from '../ui/list-item';
import { ListSection } from '../ui/list-section';
import { ModalSheet } from '../ui/modal-sheet';
import { Touchable } from '../ui/touchable';

const SOURCES = [
  { label: 'Weather data by Open-Meteo.com', description: 'Licensed under CC BY 4.0', url: 'https://open-meteo.com/' },
  {
    label: '© OpenStreetMap contributors',
    description: 'Used to find job addresses, under the Open Database License',
    url: 'https://www.openstreetmap.org/copyright',
  },
];

/** The credit that the licences of the forecast and address data require. */
export function WeatherAttribution() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable aria-label="Open-Meteo and other data sources" onPress={() => setIsOpen(true)} style={styles.button}>
        <AppText variant="detail" color="secondaryText" isCompact>
          Open-Meteo
        </AppText>
        <AppIcon name="info-outline" size={14} />
      </Touchable>
      <ModalSheet isVisible={isOpen} title="Data sources" onClose={() => setIsOpen(false)}>
        <ListSection>
          {SOURCES.map(({ url, ...source }) => (
            <ListItem key={url} {...source} role="link" trailingIcon="north-east" onPress={() => void openLink(url)} />
          ))}
        </ListSection>
      </ModalSheet>
    </>
  );
}

const styles = StyleSheet.create({
  // The margin lets a full touch target take the height of one line.
  button: {
    minHeight: SIZES.touchTarget,
    marginVertical: -SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
});
