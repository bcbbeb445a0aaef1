export { ViewerScreen as default } from '@/features/gallery/viewer/viewer-screen';
