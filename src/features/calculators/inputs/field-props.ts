import type { CalculatorForm } from '../calculator-form';
import type { CalculatorInput } from '../calculator-schema';
import type { ScrollController } from './scroll-controller';

/** These never change while a calculator is open. Each part of a field subscribes to the form state that it shows. */
export interface FieldProps {
  form: CalculatorForm;
  input: CalculatorInput;
  scrollController: ScrollController;
}
