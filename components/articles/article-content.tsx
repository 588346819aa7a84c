import type { Schemas } from '@/lib/api/types';
import { composeEmail, dialPhoneNumber } from '@/services/links';
import type { DisplayPhoto } from '../photos/photo-image';
import { Card } from '../ui/card';
import { ListItem } from '../ui/list-item';
import { ListSection } from '../ui/list-section';
import { ArticleImage } from './article-image';
import { MarkdownBody } from './markdown-body';

interface ArticleContentProps {
  article: Pick<Schemas['Article'], 'section' | 'title' | 'body' | 'phone' | 'email'>;
  cover: Pick<DisplayPhoto, 'url' | 'localUri'> | undefined;
}

/** An article under its title, as readers and the author's preview show it. */
export function ArticleContent({ article: { section, title, body, phone, email }, cover }: ArticleContentProps) {
  return (
    <>
      {section === 'contact' ? (
        <ListSection>
          {phone !== '' && (
            <ListItem
              icon="call"
              label={phone}
              aria-label={`Call ${phone}`}
              trailingIcon="north-east"
              onPress={() => void dialPhoneNumber(phone)}
            />
          )}
          {email !== '' && (
            <ListItem
              icon="mail"
              label={email}
              aria-label={`E-mail ${email}`}
              trailingIcon="north-east"
              onPress={() => void composeEmail(email)}
            />
          )}
        </ListSection>
      ) : (
        cover && <ArticleImage url={cover.url} localUri={cover.localUri} label={title} />
      )}
      {body.trim() !== '' && (
        <Card>
          <MarkdownBody markdown={body} />
        </Card>
      )}
    </>
  );
}
