import {
  createContext,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
  use,
  useId,
  useLayoutEffect,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

type OverlaysById = Record<string, ReactNode>;

const OverlayContext = createContext<Dispatch<SetStateAction<OverlaysById>>>(() => {
  throw new Error('Overlay requires an OverlayHost ancestor');
});

/**
 * Draws every mounted Overlay above `children`. React Native's Modal is not used, because iOS
 * cannot present another modal or the share sheet while one is closing, and it covers toasts.
 */
export function OverlayHost({ children }: PropsWithChildren): ReactNode {
  const [overlays, setOverlays] = useState<OverlaysById>({});
  const entries = Object.entries(overlays);
  return (
    <OverlayContext value={setOverlays}>
      <View aria-hidden={entries.length > 0} collapsable={false} style={styles.content}>
        {children}
      </View>
      {entries.map(([id, overlay], index) => (
        <View key={id} aria-hidden={index < entries.length - 1} style={StyleSheet.absoluteFill}>
          {overlay}
        </View>
      ))}
    </OverlayContext>
  );
}

/** Renders `children` in the OverlayHost. They see the host's contexts, not the screen's. */
export function Overlay({ children }: PropsWithChildren): ReactNode {
  const id = useId();
  const setOverlays = use(OverlayContext);

  useLayoutEffect(() => {
    setOverlays((overlays) => ({ ...overlays, [id]: children }));
  }, [children, id, setOverlays]);

  useLayoutEffect(() => {
    return () =>
      setOverlays((overlays) =>
        Object.fromEntries(Object.entries(overlays).filter(([key]) => key !== id)),
      );
  }, [id, setOverlays]);

  return null;
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
