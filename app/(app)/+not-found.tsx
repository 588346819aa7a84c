export { NotFoundScreen as default } from '@/components/shell/fallback-screens';
