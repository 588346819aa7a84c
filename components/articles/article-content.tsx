import type { Schemas } from '@/lib/api/types';
import { EmailItem, PhoneItem } from '../directory/contact-items';
import type { DisplayPhoto } from '../photos/photo-image';
import { Card } from '../ui/card';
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
          {phone !== '' && <PhoneItem phone={phone} />}
          {email !== '' && <EmailItem email={email} />}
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
