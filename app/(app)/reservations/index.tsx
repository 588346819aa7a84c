export { ReservationsScreen as default } from '@/components/reservations/reservations-screen';
