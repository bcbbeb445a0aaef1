export { DiagramScreen as default } from '@/features/diagram/diagram-screen';
