import {
  getDefaultRecognitionScript,
  type RecognitionScript,
} from '../../domain/capture/recognitionScripts';
import { useServices } from '../core/servicesContext';
import { useSettings } from '../data/useSettings';

export function useRecognitionScript(): RecognitionScript {
  const { locale } = useServices();
  return useSettings().recognitionScript ?? getDefaultRecognitionScript(locale.getLanguageTag());
}
