import { useNavigation } from '@react-navigation/native';

export const useOpenDocument = () => {
  const navigation = useNavigation();
  return (item) => navigation.navigate('FileViewer', { fileKey: item.file_key, name: item.name });
};
