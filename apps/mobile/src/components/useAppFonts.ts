import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { useFonts } from 'expo-font';

import { fontFamilies } from '../theme';
import { IconSet } from './basics/Icon';

/** Returns true once loading has ended. After a failure, text uses the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [fontFamilies.regular]: Inter_400Regular,
    [fontFamilies.semibold]: Inter_600SemiBold,
    [fontFamilies.bold]: Inter_700Bold,
    [fontFamilies.extrabold]: Inter_800ExtraBold,
    ...IconSet.font,
  });
  return isLoaded || error !== null;
}
