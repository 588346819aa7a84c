export { redirectSystemPath } from '@/services/navigation';
