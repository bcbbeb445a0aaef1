export { SymbolKeyScreen as default } from '@/features/diagram/symbol-key-screen';
