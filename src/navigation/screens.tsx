export { CatalogueScreen } from '@/screens/CatalogueScreen';
export { DocumentsScreen } from '@/screens/DocumentsScreen';
export { EditorScreen } from '@/screens/EditorScreen';
export { PreviewScreen } from '@/screens/PreviewScreen';
export { SampleScreen } from '@/screens/SampleScreen';
export { SettingsScreen } from '@/screens/SettingsScreen';
