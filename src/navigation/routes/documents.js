import DocumentsScreen from '../../presentation/documents/DocumentsScreen';
import FileViewerScreen from '../../presentation/documents/FileViewerScreen';

export default [
  { name: 'Documents', component: DocumentsScreen, path: 'documents' },
  { name: 'FileViewer', component: FileViewerScreen, path: 'file' },
];
