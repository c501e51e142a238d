import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Platform, Share } from 'react-native';
import { DOUBLE_TAP } from '~/client/double-tap';
import { Button } from '~/src/components/ui/Button';
import { signUp } from '~/testing/people';
import { launchAs, press, server, type } from '~/testing/phone-app';

const button = (name: string | RegExp) => screen.findByRole('button', { name });
const tap = async (name: string, timestamp: number, pageX = 100) =>
  fireEvent.press(await button(name), { nativeEvent: { pageX, pageY: 600, timestamp } });

async function openNewEventForm() {
  const user = await signUp(server);
  await launchAs(user, 'foyer://create');
  await type('Title', 'Spring launch');
  return user;
}

test('the pickers set a time in the event’s zone, and the share sheet gets the link', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const user = await openNewEventForm();
  await press(/^Time zone/);
  await type('Search by city or country', 'calcutta');
  await press(/^Asia\/Kolkata/);
  await press(/^Starts/);
  const pick = async (date: Date) => {
    const picker = await waitFor(() => screen.UNSAFE_getByType('DateTimePicker' as never));
    fireEvent(picker, 'change', { type: 'set' }, date);
  };
  await pick(new Date(2099, 6, 1, 10, 0));
  // Android asks for the time in a second dialog.
  await (Platform.OS === 'android' ? pick(new Date(2027, 0, 1, 10, 0)) : press('Confirm'));
  await press('Save');
  await press('Publish');
  await press('Share');

  const [event] = (await user.api.events()).items;
  expect(event).toMatchObject({
    timeZone: 'Asia/Kolkata',
    startsAt: '2099-07-01T04:30:00.000Z',
    endsAt: '2099-07-01T05:30:00.000Z',
  });
  expect(share).toHaveBeenCalledWith({ message: expect.stringContaining(event!.joinUrl!) });
});

test('a double tap neither publishes what it saved nor answers its own question', async () => {
  const user = await openNewEventForm();
  await tap('Save', 0);
  await tap('Publish', 200, 110);
  await tap('Delete draft', 1000);
  await tap('Delete', 1200);
  await tap('Cancel', 2000);
  expect((await user.api.events()).items).toMatchObject([{ status: 'draft' }]);
  await tap('Publish', 3000);
  expect(await button('Share')).toBeOnTheScreen();
});

test('a tap counts when it is later, elsewhere, or on a repeatable button', async () => {
  const [once, often] = [jest.fn(), jest.fn()];
  render(
    <>
      <Button label="Once" onPress={once} />
      <Button label="Often" onPress={often} repeatable />
    </>,
  );
  await tap('Once', 10_000);
  await tap('Often', 10_100);
  await tap('Once', 10_000 + DOUBLE_TAP.ms);
  await tap('Once', 10_500, 200);
  for (const at of [20_000, 20_100, 20_200]) await tap('Often', at);
  expect([once.mock.calls.length, often.mock.calls.length]).toEqual([3, 3]);
});
