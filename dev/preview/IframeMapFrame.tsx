import { useImperativeHandle, useRef, type ComponentProps } from 'react';
import type { MapFrame } from '../../src/shared/device';

export function IframeMapFrame({ ref, onLoad, onError }: ComponentProps<MapFrame>) {
  const iframeRef = useRef<HTMLIFrameElement>(null);
  useImperativeHandle(ref, () => ({
    postMessage: text => iframeRef.current?.contentWindow?.postMessage(text, location.origin),
  }));
  return (
    <iframe
      ref={iframeRef}
      title="Map"
      src="/map/index.html"
      // An iframe has no error event. The browser's error page has another origin, so no document.
      onLoad={({ currentTarget }) => (currentTarget.contentDocument ? onLoad() : onError())}
      style={{ flex: 1, border: 0, minHeight: 0 }}
    />
  );
}
