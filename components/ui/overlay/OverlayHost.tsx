import { createContext, type ReactElement, type ReactNode, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { TouchBlocker } from '@/components/ui/TouchBlocker';

/** Sets the content of the layer `id`. `null` removes the layer. */
type SetLayer = (id: string, content: ReactElement | null) => void;

export const OverlayContext = createContext<SetLayer | null>(null);

interface OverlayHostProps {
  children: ReactNode;
}

/**
 * Draws sheets and dialogs above the whole app, in one view tree. Native Modals are avoided because
 * two at once block touches on iOS. Only the top layer is exposed to the screen reader.
 */
export function OverlayHost({ children }: OverlayHostProps): ReactElement {
  const [layers, setLayers] = useState<ReadonlyMap<string, ReactElement>>(new Map());
  const setLayer = useCallback<SetLayer>((id, content) => {
    setLayers((previous) => {
      const next = new Map(previous);
      if (content) {
        next.set(id, content);
      } else {
        next.delete(id);
      }
      return next;
    });
  }, []);

  return (
    <OverlayContext value={setLayer}>
      <View aria-hidden={layers.size > 0} collapsable={false} style={styles.app}>
        {children}
      </View>
      {[...layers].map(([id, content], index) => (
        <View
          key={id}
          aria-hidden={index < layers.size - 1}
          collapsable={false}
          style={styles.layer}
        >
          {content}
        </View>
      ))}
      <TouchBlocker key={[...layers.keys()].join()} />
    </OverlayContext>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 },
  layer: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
});
