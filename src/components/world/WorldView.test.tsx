import { fireEvent, render, screen } from '@testing-library/react-native';
import { WorldView } from './WorldView';

const SERVER = 'https://events.example.com';

test.each([
  [`${SERVER}/world/`, true],
  [SERVER, true],
  [`${SERVER}.example.org/world/`, false],
  [`${SERVER}:8443/world/`, false],
  [`${SERVER}@example.org/`, false],
  ['http://events.example.com/world/', false],
])('the WebView loads and hears %s: %s', (url, allowed) => {
  const host = { attach: jest.fn(), receive: jest.fn(), loadEnded: jest.fn(), restart: jest.fn() };
  render(<WorldView server={SERVER} host={host} title="Venue" />);
  const view = screen.getByTestId('web-view');
  expect(view.props.onShouldStartLoadWithRequest({ url })).toBe(allowed);
  fireEvent(view, 'message', { nativeEvent: { url, data: 'hello' } });
  expect(host.receive.mock.calls).toEqual(allowed ? [['hello']] : []);
});
