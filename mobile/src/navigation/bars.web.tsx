// On the web, React Navigation draws its bars in another font than the app's, with a small back button.
import type { Theme } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { View } from 'react-native';
import { IconButton } from '../components/ui';
import { useTheme } from '../theme';
import { navigator } from './routes';

export const barFonts: Theme['fonts'] = {
  regular: { fontFamily: 'System', fontWeight: '400' },
  medium: { fontFamily: 'System', fontWeight: '500' },
  bold: { fontFamily: 'System', fontWeight: '600' },
  heavy: { fontFamily: 'System', fontWeight: '700' },
};

function BackButton() {
  const { space } = useTheme();
  return (
    <View style={{ marginLeft: space.md, marginRight: space.sm }}>
      <IconButton variant="onNavy" icon="arrow-back" label="Back" onPress={() => navigator.goBack()} />
    </View>
  );
}

export const backButton: NativeStackNavigationOptions = { headerLeft: () => <BackButton /> };
