import { createApp } from '@bht/mobile/src/shell/create-app';
import { ColorSchemeProvider } from '@bht/mobile/src/ui';
import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { BrowserFrame } from './src/browser-frame';
import { createPreview, PreviewContext } from './src/create-preview';
import { PanelDrawer } from './src/panel/panel-drawer';
import { simulateFontScale } from './src/system/browser-font-scale';

// On a phone this is the default. It takes inactive tabs out of the focus order.
enableScreens();

const preview = createPreview();
if (Platform.OS === 'web') simulateFontScale(preview.system);
const App = createApp(preview.ports, [preview.bridge.feature]);

function PreviewApp(): ReactNode {
  return (
    <PreviewContext value={preview}>
      <ColorSchemeProvider>
        {Platform.OS === 'web' ? (
          <BrowserFrame>
            <App />
          </BrowserFrame>
        ) : (
          <>
            <App />
            <PanelDrawer isDocked={false} />
          </>
        )}
      </ColorSchemeProvider>
    </PreviewContext>
  );
}

registerRootComponent(PreviewApp);
