export { ToolsScreen as default } from '@/features/calculators/hub/tools-screen';
