import type { WebViewProps } from '../../src/services/WebViewComponent';

const frameStyle = { flex: 1, border: 0, background: 'white' };

export function IframeWebView({ url, onProgress }: WebViewProps) {
  return (
    <iframe title="Article" src={url} sandbox="" style={frameStyle} onLoad={() => onProgress(1)} />
  );
}
