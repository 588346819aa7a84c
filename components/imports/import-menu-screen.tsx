import { router } from 'expo-router';
import { IMPORT_COLLECTIONS, IMPORT_ORDER } from '@/lib/imports/collections';
import { ScrollScreen } from '../screens/scroll-screen';
import { IconTile } from '../ui/icon-tile';
import { ListItem } from '../ui/list-item';
import { ListSection } from '../ui/list-section';
import { Notice } from '../ui/notice';

export function ImportMenuScreen() {
  return (
    <ScrollScreen title="Import" subtitle="Set up the company from its spreadsheets">
      <ListSection footer="Go from top to bottom: clients can name their legal entity, and properties their client.">
        {IMPORT_ORDER.map((collection) => {
          const { title, summary, icon } = IMPORT_COLLECTIONS[collection];
          return (
            <ListItem
              key={collection}
              leading={<IconTile icon={icon} />}
              label={title}
              description={summary}
              onPress={() => router.push(`/import/${collection}`)}
            />
          );
        })}
      </ListSection>
      <Notice tone="info">You see every change before it is saved. An import never deletes anything.</Notice>
    </ScrollScreen>
  );
}
