import { type ComponentRef, type ReactElement, useEffect, useRef, useState } from 'react';
import { ActivityIndicator, type RefreshControlProps, View } from 'react-native';

const PULL_DISTANCE = 70;

/** react-native-web's RefreshControl does nothing. It wraps the scroll view, as this one does. */
export function PullToRefresh({
  refreshing,
  onRefresh,
  tintColor,
  children,
}: RefreshControlProps): ReactElement {
  const frame = useRef<ComponentRef<typeof View>>(null);
  const [isPulled, setIsPulled] = useState(false);

  useEffect(() => {
    const element = frame.current as unknown as HTMLElement;
    let startY: number | null = null;
    const isFarEnough = ({ changedTouches }: TouchEvent): boolean =>
      startY !== null && (changedTouches[0]?.clientY ?? 0) - startY > PULL_DISTANCE;
    const listening = new AbortController();
    const on = (
      type: 'touchstart' | 'touchmove' | 'touchend' | 'touchcancel',
      listener: (event: TouchEvent) => void,
    ): void =>
      element.addEventListener(type, listener, { passive: true, signal: listening.signal });

    on('touchstart', ({ touches }) => {
      startY =
        (element.firstElementChild?.scrollTop ?? 0) <= 0 ? (touches[0]?.clientY ?? null) : null;
    });
    on('touchmove', (event) => setIsPulled(isFarEnough(event)));
    on('touchcancel', () => setIsPulled(false));
    on('touchend', (event) => {
      setIsPulled(false);
      if (isFarEnough(event)) onRefresh?.();
    });
    return () => listening.abort();
  }, [onRefresh]);

  return (
    <View ref={frame} className="flex-1">
      {children}
      {(refreshing || isPulled) && (
        <View
          pointerEvents="none"
          className="absolute top-3 self-center rounded-full border-2 border-outline bg-card p-2"
        >
          <ActivityIndicator aria-label="Refreshing" color={tintColor} />
        </View>
      )}
    </View>
  );
}
