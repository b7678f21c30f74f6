import { fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform, Share, Text, View } from 'react-native';

import { createPhoneDevice } from './phoneDevice';

jest.mock('@sentry/react-native', () => ({ init: jest.fn() }));
jest.mock('expo-notifications', () => ({}));
jest.mock('react-native-keychain', () => ({}));
jest.mock('react-native-pager-view', () => 'PagerView');
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: async () => ({ granted: false }),
  requestMediaLibraryPermissionsAsync: async () => ({ granted: true }),
}));

const { Pager, DatePicker, moveAccessibilityFocus, requestPhotoPermission, shareLink } =
  createPhoneDevice();

test.each([
  ['camera', false],
  ['library', true],
])('requests the %s permission separately', async (source, expected) => {
  expect(await requestPhotoPermission(source)).toBe(expected);
});

test('shares the URL in the field that the platform reads', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await shareLink('Moon Jar', 'https://geolda.example/share/works/1');

  const [content] = share.mock.lastCall;
  expect(Platform.OS === 'ios' ? content.url : content.message).toContain('/share/works/1');
});

test('moving the accessibility focus sends a focus event to the view', () => {
  render(<View accessible />);

  moveAccessibilityFocus(screen.UNSAFE_getByType(View).instance);

  expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(expect.any(View), 'focus');
});

test('Pager reports the selected index', () => {
  const onIndexChange = jest.fn();
  render(
    <Pager initialIndex={0} onIndexChange={onIndexChange}>
      {[<Text key="front">Front</Text>, <Text key="back">Back</Text>]}
    </Pager>,
  );

  fireEvent(screen.root, 'pageSelected', { nativeEvent: { position: 1 } });

  expect(onIndexChange).toHaveBeenCalledWith(1);
});

function createDatePicker(onSelect = jest.fn()) {
  const today = new Date();
  return (
    <DatePicker
      title="Deadline"
      value={today}
      minimumDate={today}
      onSelect={onSelect}
      onDismiss={jest.fn()}
    />
  );
}

test('DatePicker reports the selected date to the latest onSelect', () => {
  const onSelect = jest.fn();
  const selectedDate = new Date(2030, 0, 15);
  render(createDatePicker());
  screen.rerender(createDatePicker(onSelect));

  fireEvent(screen.getByLabelText('Deadline'), 'valueChange', {}, selectedDate);

  expect(onSelect).toHaveBeenCalledWith(selectedDate);
});

test.each(['onValueChange', 'onDismiss'])(
  'a re-render of DatePicker keeps the identity of %s',
  (propName) => {
    render(createDatePicker());
    const previousCallback = screen.getByLabelText('Deadline').props[propName];

    screen.rerender(createDatePicker());

    expect(screen.getByLabelText('Deadline').props[propName]).toBe(previousCallback);
  },
);
