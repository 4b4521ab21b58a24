import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '../core/servicesContext';

/** Resumes a capture that Android interrupted by destroying the activity behind the photo picker. */
export function usePendingPhoto(): void {
  const navigation = useNavigation();
  const { crashReporter, photoLibrary } = useServices();

  useEffect(() => {
    photoLibrary
      .takePendingPhoto()
      .then((asset) => asset && navigation.navigate('Crop', { input: asset }))
      .catch(crashReporter.reportError);
  }, [crashReporter, navigation, photoLibrary]);
}
