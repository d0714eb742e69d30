import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Once a file has moved on, swaps its steps and its contract for its page, so Back skips them. */
const BackToFile = ({ fileId }) => {
  const navigation = useNavigation();
  useFocusEffect(
    useCallback(() => {
      const state = navigation.getState();
      const others = state.routes.filter(
        ({ name, params }) => params?.fileId !== fileId || name === 'StaffDomiciliation',
      );
      navigation.reset({
        ...state,
        index: others.length,
        routes: [...others, { name: 'Domiciliation', params: { fileId } }],
      });
    }, [navigation, fileId]),
  );
  return null;
};

export default BackToFile;
