export { ComponentsScreen as default } from '@/features/component-card/components-screen';
