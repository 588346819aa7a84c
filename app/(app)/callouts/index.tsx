export { CalloutsScreen as default } from '@/components/callouts/callouts-screen';
