import mitt from 'mitt';
import {
  type DataByType,
  type FromWorld,
  readBridgeMessage,
  type ToWorld,
  toWorldSchema,
} from '~/protocol/bridge';

declare global {
  interface Window {
    ReactNativeWebView?: { postMessage(text: string): void };
  }
}

type Incoming = DataByType<ToWorld>;

/** The page's line to the app that shows it. */
export interface Bridge {
  on<Type extends keyof Incoming>(type: Type, listener: (data: Incoming[Type]) => void): void;
  send(message: FromWorld): void;
}

export function openBridge(): Bridge {
  const incoming = mitt<Incoming>();
  const receive = (event: MessageEvent): void => {
    // A WebView's messages have no source. In a browser, only the app's own page is heard.
    const fromApp = window.ReactNativeWebView
      ? event.source === null
      : event.source === window.parent && event.origin === location.origin;
    if (!fromApp) return;
    try {
      const { type, data } = readBridgeMessage(toWorldSchema, event.data);
      incoming.emit(type, data);
    } catch (error) {
      console.warn('Refused a message from the app:', error);
    }
  };
  // Capturing hears both iOS, which dispatches on the window, and Android, on the document.
  window.addEventListener('message', receive, true);
  return {
    on: (type, listener) => incoming.on(type, listener),
    send(message) {
      const text = JSON.stringify(message);
      if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(text);
      else window.parent.postMessage(text, location.origin);
    },
  };
}
