// A phone's bars have the system's own font and back button. See the web twin.
import { DefaultTheme } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

export const barFonts = DefaultTheme.fonts;

export const backButton: NativeStackNavigationOptions = { headerBackButtonDisplayMode: 'minimal' };
