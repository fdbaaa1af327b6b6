import { Caveat_500Medium } from '@expo-google-fonts/caveat/500Medium';
import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { useFonts } from 'expo-font';

/** Loads the bundled fonts, and returns whether loading has ended. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    Caveat_500Medium,
    Fraunces_600SemiBold,
    Inter_400Regular,
    Inter_500Medium,
    Inter_600SemiBold,
  });
  return isLoaded || error !== null;
}
