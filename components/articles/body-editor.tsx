import { useRef } from 'react';
import { ActivityIndicator } from 'react-native';
import { SIZES } from '@/constants/theme';
import { useBodyImageUpload, type ArticleForm } from '@/hooks/articles/use-article-form';
import { usePhotoPicker } from '@/hooks/photos/use-photo-picker';
import { useTheme } from '@/hooks/use-theme';
import { applyBold, applyLinePrefix, insertImage, type TextSelection } from '@/lib/articles/markdown';
import { TextField } from '../fields/text-field';
import { IconButton } from '../ui/icon-button';
import { Column, Row } from '../ui/stack';

const MAX_BODY_LENGTH = 50_000;

const FORMAT_ACTIONS = [
  { icon: 'format-bold', label: 'Bold', format: applyBold },
  { icon: 'title', label: 'Heading', format: createLineFormat('## ') },
  { icon: 'format-list-bulleted', label: 'Bullet list', format: createLineFormat('- ') },
  { icon: 'format-list-numbered', label: 'Numbered steps', format: createLineFormat('1. ') },
] as const;

function createLineFormat(prefix: string) {
  return (text: string, selection: TextSelection) => applyLinePrefix(text, selection, prefix);
}

/** The Markdown field, with buttons that write the markers for the author. */
export function BodyEditor({ form, label }: { form: ArticleForm; label: string }) {
  const colors = useTheme();
  const selectionRef = useRef<TextSelection>(null);

  function editBody(format: (text: string, selection: TextSelection) => string): void {
    const text = form.getValues('body');
    const selection = selectionRef.current ?? { start: text.length, end: text.length };
    form.setValue('body', format(text, selection), { shouldDirty: true });
    // The offsets refer to the previous text until the field reports new ones.
    selectionRef.current = null;
  }

  const upload = useBodyImageUpload((mediaUrl) =>
    editBody((text, selection) => insertImage(text, selection, mediaUrl)),
  );
  const { openPicker, activeSource } = usePhotoPicker({
    remainingCount: 1,
    onPhoto: ({ uri }) => upload.mutateAsync(uri),
  });

  return (
    <Column>
      <TextField
        control={form.control}
        name="body"
        label={label}
        kind="multiline"
        maxLength={MAX_BODY_LENGTH}
        onSelectionChange={({ nativeEvent }) => {
          selectionRef.current = nativeEvent.selection;
        }}
      />
      <Row role="toolbar" aria-label="Formatting" canWrap>
        {FORMAT_ACTIONS.map(({ format, ...button }) => (
          <IconButton key={button.label} {...button} color="text" onPress={() => editBody(format)} />
        ))}
        {activeSource ? (
          <ActivityIndicator
            aria-label="Adding the picture"
            color={colors.accent}
            style={{ width: SIZES.touchTarget }}
          />
        ) : (
          <IconButton
            icon="add-photo-alternate"
            label="Add a picture to the text"
            color="text"
            onPress={() => void openPicker('gallery')}
          />
        )}
      </Row>
    </Column>
  );
}
