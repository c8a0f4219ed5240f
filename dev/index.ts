import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { App } from '../src/App';
import { createBrowserProps } from './browser/createBrowserProps';
import { readPreviewSettings } from './browser/previewSettings';
import { createPhoneProps } from './createPhoneProps';
import { DevPanel } from './panel/DevPanel';

const isBrowser = Platform.OS === 'web';
const appProps = isBrowser ? createBrowserProps() : createPhoneProps();
const isPanelHidden = isBrowser && readPreviewSettings().isDevPanelHidden;

registerRootComponent(() => createElement(App, appProps, isPanelHidden ? null : createElement(DevPanel)));
