import { Barlow_500Medium } from '@expo-google-fonts/barlow/500Medium';
import { Barlow_600SemiBold } from '@expo-google-fonts/barlow/600SemiBold';
import { BarlowCondensed_700Bold } from '@expo-google-fonts/barlow-condensed/700Bold';
import { SairaStencilOne_400Regular } from '@expo-google-fonts/saira-stencil-one/400Regular';

export const FONTS = {
  Barlow_500Medium,
  Barlow_600SemiBold,
  BarlowCondensed_700Bold,
  SairaStencilOne_400Regular,
};
