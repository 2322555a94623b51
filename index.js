// These polyfills must be evaluated before uuid and i18next.
import 'react-native-get-random-values';
import 'intl-pluralrules';
import { registerApp } from './src/app';
import { createNativeServices } from './src/native';

registerApp(createNativeServices());
