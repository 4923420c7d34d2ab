import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

test('a build without a setting names it, and does not crash', () => {
  process.env.EXPO_PUBLIC_SUPABASE_URL = '';
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('./index');

  const Root = register.mock.calls.at(-1)[1]();
  render(<Root />);
  expect(screen.getByText('EXPO_PUBLIC_SUPABASE_URL')).toBeOnTheScreen();
  expect(screen.queryByText('EXPO_PUBLIC_SUPABASE_KEY')).toBeNull();
});
