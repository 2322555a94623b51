import { MainBundlePath } from '@dr.pogodin/react-native-fs';
import { useImperativeHandle, useRef, type ComponentProps } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import type { MapFrame } from '../../shared/device';

const BUNDLE_URL = Platform.OS === 'ios' ? `file://${MainBundlePath}` : 'file:///android_asset';
const PAGE_SOURCE = { uri: `${BUNDLE_URL}/map/index.html` };

export default function WebViewMapFrame({ ref, onLoad, onError }: ComponentProps<MapFrame>) {
  const webViewRef = useRef<WebView>(null);
  useImperativeHandle(ref, () => ({ postMessage: text => webViewRef.current?.postMessage(text) }));
  return (
    <WebView
      ref={webViewRef}
      source={PAGE_SOURCE}
      // The library opens URLs outside this list in the browser, so the callback does the filtering.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url.startsWith('file://')}
      allowingReadAccessToURL={BUNDLE_URL}
      onLoad={onLoad}
      onError={onError}
      onRenderProcessGone={onError}
      onContentProcessDidTerminate={() => webViewRef.current?.reload()}
      scrollEnabled={false}
      setBuiltInZoomControls={false}
      textZoom={100}
      style={styles.webView}
    />
  );
}

const styles = StyleSheet.create({ webView: { backgroundColor: 'transparent' } });
