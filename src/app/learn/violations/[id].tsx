export { ViolationScreen as default } from '@/features/violations/violation-screen';
