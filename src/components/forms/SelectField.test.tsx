import { Picker } from '@react-native-picker/picker';
import { render, screen } from '@testing-library/react-native';
import { Platform, StyleSheet } from 'react-native';

import { SelectField } from './SelectField';

// The iOS preset cannot render the library's Android component.
jest.mock('@react-native-picker/picker', () => ({
  Picker: Object.assign(() => null, { Item: 'PickerItem' }),
}));

test('the Android picker has a nonzero opacity, which TalkBack requires', () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  render(
    <SelectField
      label="Region"
      placeholder="All regions"
      options={[]}
      value={null}
      onChange={jest.fn()}
    />,
  );

  expect(StyleSheet.flatten(screen.UNSAFE_getByType(Picker).props.style).opacity).toBeGreaterThan(
    0,
  );
});
