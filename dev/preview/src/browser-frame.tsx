import { EmptyState } from '@bht/mobile/src/ui';
import AppWindow from 'lucide-react-native/icons/app-window';
import { useEffect, useLayoutEffect, useState, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { usePreview } from './create-preview';
import { PANEL_WIDTH, PanelDrawer } from './panel/panel-drawer';

const SCREEN_WIDTHS = { phone: 390, tablet: 1180 };
const MIN_DOCKED_WIDTHS = { phone: 760, tablet: 1200 };

/** A browser lets one tab open the SQLite files, so a second tab waits for the first to close. */
function useIsOnlyTab(): boolean | undefined {
  const [isOnlyTab, setIsOnlyTab] = useState<boolean>();
  useEffect(() => {
    setTimeout(() => setIsOnlyTab((hasLock) => hasLock ?? false), 1000);
    void navigator.locks.request('preview-tab', () => {
      setIsOnlyTab(true);
      return new Promise<never>(() => undefined);
    });
  }, []);
  return isOnlyTab;
}

function createPanelElement(): HTMLElement {
  return document.documentElement.appendChild(
    Object.assign(document.createElement('div'), { id: 'panel' }),
  );
}

/** Sizes the page's body as the simulated screen, and renders the panel beside it. */
export function BrowserFrame({ children }: { children: ReactNode }): ReactNode {
  const { formFactor } = useStore(usePreview().system.state);
  const { width: windowWidth } = useWindowDimensions();
  const [panelElement] = useState(createPanelElement);
  const isOnlyTab = useIsOnlyTab();
  const isDocked = windowWidth >= MIN_DOCKED_WIDTHS[formFactor];
  const availableWidth = isDocked ? windowWidth - PANEL_WIDTH : windowWidth;
  const screenWidth = isDocked
    ? Math.min(availableWidth, SCREEN_WIDTHS[formFactor])
    : availableWidth;

  useLayoutEffect(() => {
    document.body.style.width = `${screenWidth}px`;
    document.body.style.marginLeft = `${Math.floor((availableWidth - screenWidth) / 2)}px`;
  }, [availableWidth, screenWidth]);

  return (
    <>
      {isOnlyTab && children}
      {isOnlyTab === false && (
        <EmptyState
          icon={AppWindow}
          title="Already open in another tab"
          message="One browser profile is one phone. For a second phone, use a private window or another browser."
        />
      )}
      {createPortal(<PanelDrawer isDocked={isDocked} />, panelElement)}
    </>
  );
}
