export { FaultListScreen as default } from '@/features/faults/fault-list-screen';
