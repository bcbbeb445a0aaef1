export { CardScreen as default } from '@/features/component-card/card-screen';
