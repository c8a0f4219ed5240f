import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { App } from '../src/App';
import { createBrowserProps } from './browser/createBrowserProps';
import { createPhoneProps } from './createPhoneProps';

const appProps = Platform.OS === 'web' ? createBrowserProps() : createPhoneProps();

registerRootComponent(() => createElement(App, appProps));
