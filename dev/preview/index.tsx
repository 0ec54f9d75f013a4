import { createApp } from '@bht/mobile/src/shell/create-app';
import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { BrowserFrame } from './src/browser-frame';
import { PreviewContext, createPreview } from './src/create-preview';
import { PanelDrawer } from './src/panel/panel-drawer';

const preview = createPreview();
const App = createApp(preview.ports, [preview.bridge.feature]);

function PreviewApp(): ReactNode {
  return (
    <PreviewContext value={preview}>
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
    </PreviewContext>
  );
}

registerRootComponent(PreviewApp);
