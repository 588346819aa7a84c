export { ArticlesScreen as default } from '@/components/articles/articles-screen';
