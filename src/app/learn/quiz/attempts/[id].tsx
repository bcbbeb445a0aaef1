export { AttemptScreen as default } from '@/features/quiz/attempt-screen';
