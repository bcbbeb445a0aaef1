export { ViolationListScreen as default } from '@/features/violations/violation-list-screen';
