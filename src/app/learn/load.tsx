export { LoadCalculatorScreen as default } from '@/features/calculators/hub/load-calculator-screen';
