export { TourScreen as default } from '@/features/tour/tour-screen';
