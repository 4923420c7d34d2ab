import { registerRootComponent } from 'expo';
import { missingSettings } from './src/lib/settings';
import { NotSetUpScreen } from './src/screens/NotSetUpScreen';

// Loading the app creates the Supabase client, which throws without its settings.
// eslint-disable-next-line @typescript-eslint/no-require-imports
registerRootComponent(missingSettings.length > 0 ? NotSetUpScreen : require('./App').App);
